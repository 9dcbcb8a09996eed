import { BadgeList } from '../../components/Badge';
import { calculateTotals } from '../../domain/hours';
import { t } from '../../i18n';
import { createTypeBadge } from './dayBadges';

/** Shows the shift count of `days` and each of their other totals that is not zero. */
export function TotalBadges({ days }) {
  const totals = calculateTotals(days);
  const countsByType = {
    duty24: totals.shiftCount,
    overtime: totals.overtimeHours,
    dayDuty: totals.dayDutyHours,
    leave: totals.leaveDayCount,
    sickLeave: totals.sickLeaveDayCount,
    dayOff: totals.dayOffCount,
  };
  const badges = Object.entries(countsByType)
    .filter(([type, count]) => type === 'duty24' || count > 0)
    .map(([type, count]) => createTypeBadge(type, t(`calendar.totals.${type}`, { count })));
  return <BadgeList badges={badges} />;
}

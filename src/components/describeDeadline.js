import { getDayOffset } from '../domain/dates';
import { t } from '../i18n';

export const DUE_STATUS_TONES = { overdue: 'error', dueSoon: 'warning', notDue: 'muted' };

/** Returns text such as "Due in 9 days", "Due today" or "Overdue by 3 days". */
export function describeDeadline(dueOn, today) {
  const dayOffset = getDayOffset(today, dueOn);
  return dayOffset < 0
    ? t('common.overdueBy', { count: -dayOffset })
    : t('common.dueIn', { count: dayOffset });
}

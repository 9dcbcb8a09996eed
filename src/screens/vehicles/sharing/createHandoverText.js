import { describeDeadline } from '../../../components/describeDeadline';
import { getFilterTotal } from '../../../domain/vehicles';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { createServiceBadge } from '../describeStatus';

function describeVehicle({ vehicle, status }, today) {
  const dueDeadlines = status.inspectionDeadlines.filter(({ dueStatus }) => dueStatus !== 'notDue');
  return [
    t('handover.vehicle', {
      callSign: vehicle.callSign,
      type: vehicle.type,
      state: createServiceBadge(status).label,
    }),
    ...status.openFaults.map(({ text, date }) =>
      t('handover.fault', { text, date: formatDate(date) }),
    ),
    ...status.failedInspections.map(({ title, date }) =>
      t('handover.failed', { title, date: formatDate(date) }),
    ),
    ...dueDeadlines.map(({ title, dueOn }) =>
      t('handover.due', {
        title,
        deadline: describeDeadline(dueOn, today),
        date: formatDate(dueOn),
      }),
    ),
  ].join('\n');
}

/** Returns plain text with each vehicle's state, open faults and due inspections. */
export function createHandoverText(overviews, today) {
  const heading = t('handover.heading', {
    date: formatDate(today, 'full'),
    inServiceCount: getFilterTotal(overviews, 'inService'),
    vehicleCount: overviews.length,
  });
  return [heading, ...overviews.map((overview) => describeVehicle(overview, today))].join('\n\n');
}

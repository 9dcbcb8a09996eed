import { getDayOffset } from '../../domain/dates';
import { t } from '../../i18n';

export function getStatusTone({ isOutOfService, needsAttention }) {
  if (isOutOfService) {
    return 'error';
  }
  return needsAttention ? 'warning' : 'success';
}

export function createServiceBadge({ isOutOfService, needsAttention }) {
  if (isOutOfService) {
    return { icon: 'close-circle', tone: 'error', label: t('vehicles.outOfService') };
  }
  return {
    icon: 'check-circle',
    tone: 'success',
    label: needsAttention ? t('vehicles.inService') : t('vehicles.ready'),
  };
}

function createDeadlineBadge({ dueOn, dueStatus }, today) {
  return dueStatus === 'overdue'
    ? { icon: 'calendar-alert', tone: 'error', label: t('vehicles.inspectionOverdue') }
    : {
        icon: 'calendar-clock',
        tone: 'warning',
        label: t('vehicles.inspectionDue', { count: getDayOffset(today, dueOn) }),
      };
}

/** Returns Badge props for everything that needs attention, or else for "Ready". */
export function listStatusBadges(status, today) {
  const [nextDeadline] = status.inspectionDeadlines;
  return [
    (status.isOutOfService || !status.needsAttention) && createServiceBadge(status),
    status.openFaultCount > 0 && {
      icon: 'alert',
      tone: 'error',
      label: t('vehicles.openFaultCount', { count: status.openFaultCount }),
    },
    status.hasFailedInspection && {
      icon: 'clipboard-alert',
      tone: 'error',
      label: t('vehicles.inspectionFailed'),
    },
    nextDeadline && nextDeadline.dueStatus !== 'notDue' && createDeadlineBadge(nextDeadline, today),
  ].filter(Boolean);
}

/** Counts the faulty or overdue overviews among `items`, or all of them if there are none. */
export function createEquipmentBadge(items) {
  const count = items.filter(
    ({ isFaulty, checkStatus }) => isFaulty || checkStatus === 'overdue',
  ).length;
  return count > 0
    ? { icon: 'toolbox', tone: 'warning', label: t('onBoard.problemCount', { count }) }
    : { icon: 'toolbox-outline', label: t('onBoard.itemCount', { count: items.length }) };
}

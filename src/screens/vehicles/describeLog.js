import { getOpenDayCount, hasOdometerReading } from '../../domain/vehicleLogs';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

const LOG_STYLES = {
  open: { icon: 'alert', tone: 'error' },
  resolved: { icon: 'wrench', tone: 'success' },
  passed: { icon: 'clipboard-check', tone: 'success' },
  failed: { icon: 'clipboard-alert', tone: 'error' },
  inspection: { icon: 'clipboard-text', tone: 'muted' },
  removedEquipment: { icon: 'toolbox-outline', tone: 'muted' },
  addedEquipment: { icon: 'toolbox', tone: 'primary' },
};

function getLogState({ kind, resolved, result }) {
  if (kind === 'fault') {
    return resolved ? 'resolved' : 'open';
  }
  return result ?? kind;
}

/** Returns the `icon`, `tone`, `title` and `stateLabel` of a log record. */
export function describeLog(log) {
  const state = getLogState(log);
  return {
    ...LOG_STYLES[state],
    title: log.title ?? log.text,
    stateLabel: t(`log.states.${state}`),
  };
}

/** Returns the odometer reading of `log` as text, or null if it has none. */
export function formatOdometer(log) {
  return hasOdometerReading(log) ? t('log.kilometres', { distance: log.odometerKm }) : null;
}

export function formatOpenDuration(fault, today) {
  const count = getOpenDayCount(fault, today);
  return fault.resolved ? t('log.wasOpenFor', { count }) : t('log.openFor', { count });
}

/** Lists the `{ label, value }` details that are particular to the kind of `log`. */
export function listLogDetails(log, today) {
  const hasDuration = log.kind === 'fault' && (!log.resolved || log.resolvedOn);
  return [
    { label: t('log.nextDue'), value: log.nextDueOn && formatDate(log.nextDueOn) },
    { label: t('log.effect'), value: log.isOutOfService && t('vehicles.outOfService') },
    { label: t('log.resolvedOn'), value: log.resolvedOn && formatDate(log.resolvedOn) },
    { label: t('log.duration'), value: hasDuration && formatOpenDuration(log, today) },
    { label: t('log.compartment'), value: log.compartment },
  ].filter(({ value }) => value);
}

import { formatNumberInput } from '../../../components/form/fieldSchemas';
import { findRecord } from '../../../domain/collections';
import { proposeNextDueOn } from '../../../domain/inspections';
import { t } from '../../../i18n';
import { joinSentences } from '../../../i18n/format';

const EMPTY_VALUES = {
  odometerKm: '',
  text: '',
  title: '',
  result: 'passed',
  nextDueOn: null,
  // The source of nextDueOn: "previous" (the interval last used), a number of months, or "manual".
  dueSource: 'manual',
  isOutOfService: false,
  resolutionNote: '',
  compartment: '',
  itemId: null,
  serial: '',
  checkIntervalDays: '',
};

export function getEditedLogValues(log) {
  return {
    ...EMPTY_VALUES,
    resolvedOn: log.date,
    ...log,
    odometerKm: formatNumberInput(log.odometerKm),
  };
}

export function getNewLogValues({ kind, title = '', inspectionId }, logs, today) {
  const failedInspection = findRecord(logs, inspectionId);
  return {
    ...EMPTY_VALUES,
    kind,
    date: today,
    title,
    nextDueOn: proposeNextDueOn(logs, { title, date: today }),
    dueSource: 'previous',
    ...(failedInspection && {
      inspectionId,
      text: joinSentences([
        t('logForm.failedInspection', { title: failedInspection.title }),
        failedInspection.text,
      ]),
    }),
  };
}

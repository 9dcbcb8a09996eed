import { useDialogs } from '../../../components/overlay/ChoiceDialogProvider';
import { findClearedDueDate } from '../../../domain/inspections';
import { findHigherEarlierReading } from '../../../domain/vehicleLogs';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { formatOdometer } from '../describeLog';

/** Returns `confirmLog(log)`, which asks about a decreasing odometer and a cleared deadline. */
export function useConfirmLog(logs) {
  const { requestConfirmation } = useDialogs();

  function confirmSaveAnyway(title, message) {
    return requestConfirmation({
      title,
      message,
      confirmLabel: t('logForm.saveAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  async function confirmOdometer(log) {
    const earlierLog = findHigherEarlierReading(logs, log);
    if (!earlierLog) {
      return true;
    }
    return confirmSaveAnyway(
      t('logForm.lowerReadingTitle'),
      t('logForm.lowerReadingMessage', {
        reading: formatOdometer(log),
        earlierReading: formatOdometer(earlierLog),
        date: formatDate(earlierLog.date),
      }),
    );
  }

  async function confirmDeadline(log) {
    const dueOn = findClearedDueDate(logs, log);
    if (!dueOn) {
      return true;
    }
    return confirmSaveAnyway(
      t('logForm.clearDeadlineTitle'),
      t('logForm.clearDeadlineMessage', { title: log.title, date: formatDate(dueOn) }),
    );
  }

  return async (log) => (await confirmOdometer(log)) && confirmDeadline(log);
}

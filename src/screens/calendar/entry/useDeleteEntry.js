import { useDialogs } from '../../../components/overlay/ChoiceDialogProvider';
import { showUndoToast } from '../../../components/overlay/toasts';
import { listSeriesEntries, removeEntries } from '../../../domain/schedule';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { formatDateRange } from '../../../i18n/format';

/** Returns `deleteEntry(entry)`, which resolves to false if the user cancels. */
export function useDeleteEntry() {
  const stores = useStores();
  const { requestChoice } = useDialogs();

  function selectEntriesToDelete(entry) {
    const seriesEntries = listSeriesEntries(stores.getStates().schedule.entries, entry);
    if (seriesEntries.length <= 1) {
      return [entry];
    }
    const dates = seriesEntries.map(({ date }) => date).sort();
    return requestChoice({
      title: t('entry.deleteSeriesTitle'),
      message: t('entry.deleteSeriesMessage', {
        entryCount: seriesEntries.length,
        range: formatDateRange(dates[0], dates.at(-1)),
      }),
      choices: [
        {
          value: seriesEntries,
          label: t('entry.deleteAll', { entryCount: seriesEntries.length }),
          tone: 'error',
        },
        {
          value: [entry],
          label: dates[0] === dates.at(-1) ? t('entry.deleteThisEntry') : t('entry.deleteThisDay'),
          tone: 'error',
        },
      ],
    });
  }

  return async function deleteEntry(entry) {
    const entries = await selectEntriesToDelete(entry);
    if (entries === null) {
      return false;
    }
    const change = await stores.update('schedule', (schedule) => removeEntries(schedule, entries));
    showUndoToast(t('entry.deleted', { count: entries.length }), change);
    return true;
  };
}

import { t } from '../../../i18n';
import { formatList } from '../../../i18n/format';

/** Returns text such as "20 entries and 3 notes". */
export function describeCounts({ entries, notes }) {
  const entryText = t('scheduleFile.entryCount', { count: entries.length });
  return notes.length === 0
    ? entryText
    : formatList([entryText, t('scheduleFile.noteCount', { count: notes.length })]);
}

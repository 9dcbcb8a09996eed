import { z } from 'zod';

import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showUndoToast } from '../../components/overlay/toasts';
import { setNote } from '../../domain/schedule';
import { MAX_LONG_TEXT_LENGTH } from '../../domain/schemas';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

const noteFormSchema = z.object({ text: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }) });

export function NoteSheet({ day, onClose }) {
  const stores = useStores();
  const savedText = day.note ?? '';
  const form = useSchemaForm(noteFormSchema, { text: savedText });

  async function saveNote({ text }) {
    if (text !== savedText) {
      const change = await stores.update('schedule', (schedule) =>
        setNote(schedule, day.date, text),
      );
      showUndoToast(text === '' ? t('note.deleted') : t('note.saved'), change);
    }
  }

  return (
    <FormSheet
      title={t('note.title')}
      subtitle={formatDate(day.date, 'full')}
      form={form}
      deleteLabel={t('note.delete')}
      onSave={saveNote}
      onDelete={day.note && (() => saveNote({ text: '' }))}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label={t('note.title')} multiline autoFocus />
    </FormSheet>
  );
}

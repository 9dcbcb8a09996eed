import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showUndoToast } from '../../../components/overlay/toasts';
import { planEntries, saveEntryDraft } from '../../../domain/entryPlan';
import { useServices } from '../../../hooks/useServices';
import { useInitialStates, useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { EntryFields } from './EntryFields';
import { createEntryFormSchema, getEntryFormValues } from './entryForm';
import { PlanSummary } from './PlanSummary';
import { useDeleteEntry } from './useDeleteEntry';

/** Adds entries starting on `day`, or edits `editedEntry`. */
export function EntrySheet({ day, editedEntry, onClose }) {
  const stores = useStores();
  const { clock, createId } = useServices();
  const { settings, schedule } = useInitialStates();
  const deleteEntry = useDeleteEntry();
  const planDraft = (draft) =>
    planEntries({ settings, entries: schedule.entries, draft, editedEntry });
  const form = useSchemaForm(
    createEntryFormSchema(planDraft),
    getEntryFormValues(day, editedEntry),
  );

  async function handleSave(draft) {
    const timestamp = clock.getTimestamp();
    const change = await stores.update('schedule', (state) =>
      saveEntryDraft(state, { settings, draft, editedEntry, createId, timestamp }),
    );
    showUndoToast(t('entry.saved', { count: planDraft(draft).days.length }), change);
  }

  return (
    <FormSheet
      title={editedEntry ? t('entry.edit') : t('entry.add')}
      form={form}
      deleteLabel={t('entry.delete')}
      summary={<PlanSummary control={form.control} planDraft={planDraft} />}
      onSave={handleSave}
      onDelete={editedEntry && (() => deleteEntry(editedEntry))}
      onClose={onClose}
    >
      <EntryFields form={form} allowsRange={!editedEntry} planDraft={planDraft} />
    </FormSheet>
  );
}

import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showUndoToast } from '../../components/overlay/toasts';
import { findRecord, removeRecord } from '../../domain/collections';
import { QUALIFICATION_CATEGORIES } from '../../domain/qualifications';
import { useServices } from '../../hooks/useServices';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { createQualificationSchema } from './qualificationForms';
import { useSaveQualification } from './useSaveQualification';

const CATEGORY_OPTIONS = QUALIFICATION_CATEGORIES.map((value) => ({
  value,
  label: t(`qualifications.categories.${value}`),
}));

const EMPTY_VALUES = {
  name: '',
  category: 'course',
  completedOn: null,
  expiresOn: null,
  plannedOn: null,
  note: '',
};

/** Edits the qualification `route.params.qualificationId`, or adds one without that parameter. */
export function QualificationFormScreen({ route }) {
  const qualificationId = route.params?.qualificationId;
  const stores = useStores();
  const { createId } = useServices();
  const saveQualification = useSaveQualification();
  const { qualifications } = useInitialStates();
  const form = useSchemaForm(
    createQualificationSchema(useToday()),
    findRecord(qualifications, qualificationId) ?? EMPTY_VALUES,
  );
  const { control } = form;

  async function handleDelete() {
    const change = await stores.update('qualifications', (state) =>
      removeRecord(state, qualificationId),
    );
    showUndoToast(t('qualificationForm.deleted'), change);
  }

  return (
    <FormScreen
      title={qualificationId ? t('qualificationForm.editTitle') : t('qualifications.add')}
      form={form}
      submitLabel={t('qualificationForm.save')}
      deleteLabel={t('qualificationForm.delete')}
      onSave={(values) => saveQualification({ id: qualificationId ?? createId(), ...values })}
      onDelete={qualificationId && handleDelete}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <SelectField
        control={control}
        name="category"
        label={t('common.category')}
        options={CATEGORY_OPTIONS}
      />
      <DateField
        control={control}
        name="completedOn"
        label={t('qualificationForm.completedOn')}
        isOptional
      />
      <DateField
        control={control}
        name="expiresOn"
        label={t('qualificationForm.expiresOn')}
        isOptional
      />
      <DateField
        control={control}
        name="plannedOn"
        label={t('qualificationForm.plannedOn')}
        hint={t('qualificationForm.plannedOnHint')}
        isOptional
      />
      <TextField control={control} name="note" label={t('common.optionalNotes')} multiline />
    </FormScreen>
  );
}

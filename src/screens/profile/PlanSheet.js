import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n';
import { createPlanSchema } from './qualificationForms';
import { useSaveQualification } from './useSaveQualification';

export function PlanSheet({ qualification, onClose }) {
  const saveQualification = useSaveQualification();
  const form = useSchemaForm(createPlanSchema(qualification), { plannedOn: null });
  return (
    <FormSheet
      title={t('qualifications.planRenewal')}
      subtitle={qualification.name}
      form={form}
      onSave={({ plannedOn }) => saveQualification({ ...qualification, plannedOn })}
      onClose={onClose}
    >
      <DateField control={form.control} name="plannedOn" label={t('qualificationForm.plannedOn')} />
    </FormSheet>
  );
}

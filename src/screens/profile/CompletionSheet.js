import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import {
  completeQualification,
  getQualificationStatus,
  proposeExpiry,
} from '../../domain/qualifications';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { createCompletionSchema } from './qualificationForms';
import { useSaveQualification } from './useSaveQualification';

/** Renews a qualification, or completes a planned one. */
export function CompletionSheet({ qualification, onClose }) {
  const today = useToday();
  const saveQualification = useSaveQualification();
  const form = useSchemaForm(createCompletionSchema(today), {
    completedOn: today,
    expiresOn: proposeExpiry(qualification, today),
  });

  function handleCompletionChange(date, previousDate) {
    const hasProposedExpiry =
      form.getValues('expiresOn') === proposeExpiry(qualification, previousDate);
    if (hasProposedExpiry) {
      form.setValue('expiresOn', proposeExpiry(qualification, date));
    }
  }

  return (
    <FormSheet
      title={t('qualifications.complete', {
        context: getQualificationStatus(qualification, today),
      })}
      subtitle={qualification.name}
      form={form}
      onSave={(dates) => saveQualification(completeQualification(qualification, dates))}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="completedOn"
        label={t('qualificationForm.completedOn')}
        onChange={handleCompletionChange}
      />
      <DateField
        control={form.control}
        name="expiresOn"
        label={t('qualificationForm.expiresOn')}
        hint={t('qualificationForm.expiresOnHint')}
        isOptional
      />
    </FormSheet>
  );
}

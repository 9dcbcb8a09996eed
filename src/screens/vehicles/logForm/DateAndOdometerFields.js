import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n';

export function DateAndOdometerFields({ control }) {
  return (
    <FieldRow>
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField
        control={control}
        name="odometerKm"
        label={t('logForm.odometer')}
        inputMode="numeric"
      />
    </FieldRow>
  );
}

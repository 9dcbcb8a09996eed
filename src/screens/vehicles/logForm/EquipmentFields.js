import { SuggestionField } from '../../../components/form/SuggestionField';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n';
import { DateAndOdometerFields } from './DateAndOdometerFields';

export function EquipmentFields({ form: { control }, logs }) {
  return (
    <>
      <TextField control={control} name="text" label={t('logForm.equipment')} />
      <SuggestionField
        control={control}
        name="compartment"
        label={t('logForm.compartment')}
        suggestions={logs.map(({ compartment }) => compartment)}
      />
      <DateAndOdometerFields control={control} />
    </>
  );
}

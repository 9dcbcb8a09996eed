import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { t } from '../../i18n';

export function ResolutionFields({ control }) {
  return (
    <>
      <DateField control={control} name="resolvedOn" label={t('log.resolvedOn')} />
      <TextField
        control={control}
        name="resolutionNote"
        label={t('logForm.resolutionNote')}
        multiline
      />
    </>
  );
}

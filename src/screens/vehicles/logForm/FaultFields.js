import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { t } from '../../../i18n';
import { ResolutionFields } from '../ResolutionFields';
import { DateAndOdometerFields } from './DateAndOdometerFields';

export function FaultFields({ form: { control }, editedLog }) {
  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('logForm.fault')}
        multiline
        autoFocus={!editedLog}
      />
      <SwitchField
        control={control}
        name="isOutOfService"
        label={t('logForm.outOfService')}
        hint={t('logForm.outOfServiceHint')}
      />
      <DateAndOdometerFields control={control} />
      {editedLog?.resolved && <ResolutionFields control={control} />}
    </>
  );
}

import { useForm } from 'react-hook-form';

import { FormSheet } from '../../../components/form/FormSheet';
import { RadioField } from '../../../components/form/RadioField';
import { createScheduleFile, EXPORT_SCOPES } from '../../../domain/scheduleFile';
import { useServices } from '../../../hooks/useServices';
import { useShareJson } from '../../../hooks/useShareJson';
import { useInitialStates } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { describeCounts } from './describeCounts';

/** No scope is preselected, so that personal data is never shared by default. */
export function ExportSheet({ onClose }) {
  const { clock } = useServices();
  const { settings, schedule } = useInitialStates();
  const shareJson = useShareJson();
  const form = useForm({ defaultValues: { scope: null } });
  const createFile = (scope) =>
    createScheduleFile({ settings, ...schedule, scope, exportedAt: clock.getTimestamp() });
  const options = EXPORT_SCOPES.map((scope) => ({
    value: scope,
    label: t(`scheduleFile.scopes.${scope}`),
    description: t(`scheduleFile.scopeContents.${scope}`, {
      counts: describeCounts(createFile(scope)),
    }),
  }));
  return (
    <FormSheet
      title={t('scheduleFile.export')}
      subtitle={t('scheduleFile.exportQuestion')}
      form={form}
      submitLabel={t('scheduleFile.share')}
      failureMessage={t('errors.shareFailed')}
      isDirty={false}
      isSubmitDisabled={!form.formState.isDirty}
      onSave={({ scope }) => shareJson('schedule', createFile(scope))}
      onClose={onClose}
    >
      <RadioField control={form.control} name="scope" options={options} />
    </FormSheet>
  );
}

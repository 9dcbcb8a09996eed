import { addFieldRules } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showUndoToast } from '../../../components/overlay/toasts';
import { saveLog } from '../../../domain/fleet';
import { resolveFault } from '../../../domain/vehicleLogs';
import { useStores } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createResolutionSchema, getResolutionErrors } from '../logForm/logFormSchema';
import { ResolutionFields } from '../ResolutionFields';

export function ResolveSheet({ fault, onClose }) {
  const stores = useStores();
  const today = useToday();
  const form = useSchemaForm(
    addFieldRules(createResolutionSchema(today), (values) =>
      getResolutionErrors({ ...fault, ...values }),
    ),
    { resolvedOn: today, resolutionNote: fault.resolutionNote ?? '' },
  );

  async function handleSave(resolution) {
    const change = await stores.update('vehicles', (fleet) =>
      saveLog(fleet, resolveFault(fault, resolution)),
    );
    showUndoToast(t('log.resolved'), change);
  }

  return (
    <FormSheet
      title={t('log.resolveTitle')}
      subtitle={fault.text}
      form={form}
      submitLabel={t('log.resolve')}
      onSave={handleSave}
      onClose={onClose}
    >
      <ResolutionFields control={form.control} />
    </FormSheet>
  );
}

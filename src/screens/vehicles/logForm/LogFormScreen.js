import { useWatch } from 'react-hook-form';

import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showToast } from '../../../components/overlay/toasts';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { findRecord } from '../../../domain/collections';
import { putItemOnVehicle } from '../../../domain/equipmentMoves';
import { listVehicleLogs, saveLog } from '../../../domain/fleet';
import { useCreateLog } from '../../../hooks/useCreateLog';
import { useServices } from '../../../hooks/useServices';
import { useInitialStates, useStores } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { joinCaption } from '../../../i18n/format';
import { EquipmentFields } from './EquipmentFields';
import { FaultFields } from './FaultFields';
import { InspectionFields } from './InspectionFields';
import { createLogFormSchema } from './logFormSchema';
import { getEditedLogValues, getNewLogValues } from './logFormValues';
import { useConfirmLog } from './useConfirmLog';

const FIELDS_BY_KIND = {
  inspection: InspectionFields,
  fault: FaultFields,
  addedEquipment: EquipmentFields,
  removedEquipment: EquipmentFields,
};
const KIND_OPTIONS = ['inspection', 'fault', 'addedEquipment'].map((value) => ({
  value,
  label: t(`log.kinds.${value}`),
}));

/**
 * Edits the record `logId` of `vehicleId`, or adds one of `kind`. A new inspection can take a
 * `title`, and a new fault the `inspectionId` of a failed inspection.
 */
export function LogFormScreen({ route }) {
  const { vehicleId, logId } = route.params;
  const stores = useStores();
  const { createId } = useServices();
  const createLog = useCreateLog();
  const today = useToday();
  const { vehicles: fleet } = useInitialStates();
  const logs = listVehicleLogs(fleet, vehicleId);
  const editedLog = findRecord(logs, logId);
  const confirmLog = useConfirmLog(logs);
  const form = useSchemaForm(
    createLogFormSchema({ today, isResolved: editedLog?.resolved }),
    editedLog ? getEditedLogValues(editedLog) : getNewLogValues(route.params, logs, today),
  );
  const kind = useWatch({ control: form.control, name: 'kind' });
  const Fields = FIELDS_BY_KIND[kind];

  function buildLog({ itemId, serial, checkIntervalDays, ...logFields }) {
    return editedLog ? { ...editedLog, ...logFields } : createLog({ vehicleId, ...logFields });
  }

  async function handleSave(values) {
    if (values.kind === 'addedEquipment' && !editedLog) {
      const { text, serial, checkIntervalDays } = values;
      const newItem = { id: createId(), name: text, serial, checkIntervalDays };
      await stores.updateMany((states) =>
        putItemOnVehicle(states, { ...values, vehicleId, newItem }, createLog),
      );
    } else {
      await stores.update('vehicles', (state) => saveLog(state, buildLog(values)));
    }
    showToast(t('logForm.saved'));
  }

  return (
    <FormScreen
      title={joinCaption([
        editedLog ? t('logForm.editTitle') : t('log.add'),
        findRecord(fleet.vehicles, vehicleId).callSign,
      ])}
      form={form}
      submitLabel={t(`logForm.save.${kind}`)}
      confirmSave={(values) => confirmLog(buildLog(values))}
      onSave={handleSave}
    >
      {!editedLog && (
        <SegmentedControl
          label={t('logForm.kind')}
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
      )}
      <Fields form={form} fleet={fleet} vehicleId={vehicleId} logs={logs} editedLog={editedLog} />
    </FormScreen>
  );
}

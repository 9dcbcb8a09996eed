import { useWatch } from 'react-hook-form';

import { CONDITION_OPTIONS } from '../../components/equipment/describeItem';
import {
  CheckIntervalField,
  itemFieldSchemas,
  SerialField,
} from '../../components/equipment/itemFields';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { showUndoToast } from '../../components/overlay/toasts';
import { findRecord } from '../../domain/collections';
import { DEFAULT_ITEM_FIELDS, getNextCheck } from '../../domain/equipment';
import { deleteItem, saveItem } from '../../domain/equipmentMoves';
import { compareNaturally } from '../../domain/text';
import { useCreateLog } from '../../hooks/useCreateLog';
import { useServices } from '../../hooks/useServices';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { createItemFormSchema, getItemFormValues } from './itemForm';
import { LocationFields } from './LocationFields';

function NextCheckNotice({ control }) {
  const [lastCheck, intervalText] = useWatch({ control, name: ['lastCheck', 'checkIntervalDays'] });
  const checkIntervalDays = itemFieldSchemas.checkIntervalDays.safeParse(intervalText).data;
  const nextCheck = getNextCheck({ lastCheck, checkIntervalDays });
  return (
    nextCheck && <Notice message={t('equipment.nextCheck', { date: formatDate(nextCheck) })} />
  );
}

/** Edits the item `route.params.itemId`, or adds an item without that parameter. */
export function ItemFormScreen({ route }) {
  const itemId = route.params?.itemId;
  const stores = useStores();
  const { createId } = useServices();
  const createLog = useCreateLog();
  const { equipment, vehicles: fleet } = useInitialStates();
  const vehicles = [...fleet.vehicles].sort((first, second) =>
    compareNaturally(first.callSign, second.callSign),
  );
  const form = useSchemaForm(
    createItemFormSchema(useToday()),
    getItemFormValues(findRecord(equipment, itemId) ?? DEFAULT_ITEM_FIELDS, vehicles),
  );
  const { control } = form;

  async function handleSave(values) {
    const item = { id: itemId ?? createId(), ...values };
    const change = await stores.updateMany((states) => saveItem(states, item, createLog));
    showUndoToast(t('itemForm.saved'), change);
  }

  async function handleDelete() {
    const change = await stores.updateMany((states) => deleteItem(states, itemId, createLog));
    showUndoToast(t('itemForm.deleted'), change);
  }

  return (
    <FormScreen
      title={itemId ? t('itemForm.editTitle') : t('equipment.add')}
      form={form}
      submitLabel={t('itemForm.save')}
      deleteLabel={t('itemForm.delete')}
      onSave={handleSave}
      onDelete={itemId && handleDelete}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <SerialField control={control} />
      <LocationFields control={control} vehicles={vehicles} items={equipment} />
      <FieldRow>
        <SelectField
          control={control}
          name="condition"
          label={t('equipment.condition')}
          options={CONDITION_OPTIONS}
        />
        <DateField control={control} name="lastCheck" label={t('itemForm.lastCheck')} isOptional />
      </FieldRow>
      <CheckIntervalField control={control} />
      <NextCheckNotice control={control} />
      <TextField control={control} name="note" label={t('common.optionalNotes')} multiline />
    </FormScreen>
  );
}

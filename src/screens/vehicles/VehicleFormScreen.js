import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '../../components/form/FieldRow';
import {
  createNumberSchema,
  createTextSchema,
  formatNumberInput,
} from '../../components/form/fieldSchemas';
import { FormScreen } from '../../components/form/FormScreen';
import { LabelledGroup } from '../../components/form/LabelledGroup';
import { SuggestionField } from '../../components/form/SuggestionField';
import { TextField } from '../../components/form/TextField';
import { TileGrid } from '../../components/form/TileGrid';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/overlay/toasts';
import { findRecord, removeRecord } from '../../domain/collections';
import { getYear } from '../../domain/dates';
import {
  findVehicleByCallSign,
  MAX_CALL_SIGN_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_SEAT_COUNT,
  MIN_VEHICLE_YEAR,
  saveVehicle,
  VEHICLE_ICON_NAMES,
} from '../../domain/fleet';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../domain/schemas';
import { useServices } from '../../hooks/useServices';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { DEFAULT_ICON_NAME, getVehicleIcon } from './vehicleIcons';

const ICON_OPTIONS = VEHICLE_ICON_NAMES.map((value) => ({
  value,
  label: t(`vehicleForm.icons.${value}`),
  icon: getVehicleIcon(value),
  tone: 'primary',
}));

function createVehicleFormSchema(otherVehicles, today) {
  return z.object({
    callSign: createTextSchema({
      maxLength: MAX_CALL_SIGN_LENGTH,
      requiredMessage: t('vehicleForm.callSignRequired'),
    }).refine(
      (callSign) => !findVehicleByCallSign(otherVehicles, callSign),
      t('vehicleForm.callSignTaken'),
    ),
    type: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredMessage: t('vehicleForm.typeRequired'),
    }),
    plate: createTextSchema({ maxLength: MAX_PLATE_LENGTH }),
    year: createNumberSchema({
      min: MIN_VEHICLE_YEAR,
      max: getYear(today) + 1,
      isInteger: true,
      isOptional: true,
    }),
    seats: createNumberSchema({ min: 0, max: MAX_SEAT_COUNT, isInteger: true, isOptional: true }),
    icon: z.enum(VEHICLE_ICON_NAMES),
    notes: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }),
  });
}

function getFormValues({
  callSign = '',
  type = '',
  plate = '',
  year,
  seats,
  icon = DEFAULT_ICON_NAME,
  notes = '',
} = {}) {
  return {
    callSign,
    type,
    plate,
    year: formatNumberInput(year),
    seats: formatNumberInput(seats),
    icon,
    notes,
  };
}

/** Edits the vehicle `route.params.vehicleId`, or adds a vehicle without that parameter. */
export function VehicleFormScreen({ route }) {
  const stores = useStores();
  const { createId } = useServices();
  const today = useToday();
  const { vehicles } = useInitialStates().vehicles;
  const vehicleId = route.params?.vehicleId;
  const form = useSchemaForm(
    createVehicleFormSchema(removeRecord(vehicles, vehicleId), today),
    getFormValues(findRecord(vehicles, vehicleId)),
  );
  const { control } = form;

  async function handleSave(values) {
    await stores.update('vehicles', (fleet) =>
      saveVehicle(fleet, { id: vehicleId ?? createId(), ...values }),
    );
    showToast(t('vehicleForm.saved'));
  }

  return (
    <FormScreen
      title={vehicleId ? t('vehicles.edit') : t('vehicles.add')}
      form={form}
      submitLabel={t('vehicleForm.save')}
      onSave={handleSave}
    >
      <TextField
        control={control}
        name="callSign"
        label={t('vehicles.callSign')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SuggestionField
        control={control}
        name="type"
        label={t('vehicles.type')}
        suggestions={vehicles.map(({ type }) => type)}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="plate"
        label={t('vehicleForm.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField
          control={control}
          name="year"
          label={t('vehicleForm.year')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="seats"
          label={t('vehicleForm.seats')}
          inputMode="numeric"
        />
      </FieldRow>
      <LabelledGroup label={t('vehicleForm.icon')}>
        <Controller
          control={control}
          name="icon"
          render={({ field }) => (
            <TileGrid
              label={t('vehicleForm.icon')}
              options={ICON_OPTIONS}
              columnCount={4}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </LabelledGroup>
      <TextField control={control} name="notes" label={t('common.optionalNotes')} multiline />
    </FormScreen>
  );
}

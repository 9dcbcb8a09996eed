// The item fields that the equipment form and the vehicle log form share.

import { MAX_CHECK_INTERVAL_DAYS } from '../../domain/equipment';
import { MAX_NAME_LENGTH } from '../../domain/schemas';
import { t } from '../../i18n';
import { createNumberSchema, createTextSchema } from '../form/fieldSchemas';
import { ShortcutNumberField } from '../form/ShortcutNumberField';
import { SuggestionField } from '../form/SuggestionField';
import { TextField } from '../form/TextField';

export const itemFieldSchemas = {
  serial: createTextSchema({ maxLength: MAX_NAME_LENGTH }).transform((serial) => serial || null),
  compartment: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  checkIntervalDays: createNumberSchema({
    min: 1,
    max: MAX_CHECK_INTERVAL_DAYS,
    isInteger: true,
    isOptional: true,
  }),
};

const INTERVAL_SHORTCUTS = ['7', '30', '90', '180', '365'].map((dayCount) => ({
  value: dayCount,
  label: t('itemForm.intervalShortcut', { dayCount }),
}));

export function SerialField({ control }) {
  return (
    <TextField
      control={control}
      name="serial"
      label={t('itemForm.serial')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

/** Suggests the compartments in which `items` are kept. */
export function CompartmentField({ control, items }) {
  const suggestions = items.filter(({ vehicleId }) => vehicleId).map(({ location }) => location);
  return (
    <SuggestionField
      control={control}
      name="compartment"
      label={t('itemForm.compartment')}
      suggestions={suggestions}
    />
  );
}

export function CheckIntervalField({ control }) {
  return (
    <ShortcutNumberField
      control={control}
      name="checkIntervalDays"
      label={t('itemForm.interval')}
      shortcuts={INTERVAL_SHORTCUTS}
    />
  );
}

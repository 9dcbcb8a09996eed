import { z } from 'zod';

import { itemFieldSchemas } from '../../components/equipment/itemFields';
import {
  createPastDateSchema,
  createTextSchema,
  formatNumberInput,
} from '../../components/form/fieldSchemas';
import { findRecord } from '../../domain/collections';
import { CONDITIONS } from '../../domain/equipment';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../domain/schemas';
import { t } from '../../i18n';

export const LOCATION_KINDS = ['vehicle', 'text'];

/** The output of the schema is an item without its id. */
export function createItemFormSchema(today) {
  const { compartment: compartmentSchema, ...otherSchemas } = itemFieldSchemas;
  const baseSchema = z.object({
    ...otherSchemas,
    name: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredMessage: t('itemForm.nameRequired'),
    }),
    condition: z.enum(CONDITIONS),
    lastCheck: createPastDateSchema(today).nullable(),
    note: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }),
  });
  return z
    .discriminatedUnion('locationKind', [
      baseSchema.extend({
        locationKind: z.literal('vehicle'),
        vehicleId: z.string(),
        compartment: compartmentSchema,
      }),
      baseSchema.extend({
        locationKind: z.literal('text'),
        location: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
      }),
    ])
    .transform(({ locationKind, compartment, ...item }) =>
      locationKind === 'vehicle'
        ? { ...item, location: compartment }
        : { ...item, vehicleId: null },
    );
}

export function getItemFormValues(item, vehicles) {
  const vehicle = findRecord(vehicles, item.vehicleId);
  const locationValues = vehicle
    ? { locationKind: 'vehicle', compartment: item.location, location: '' }
    : { locationKind: 'text', compartment: '', vehicleId: vehicles[0]?.id ?? null };
  return {
    ...item,
    ...locationValues,
    serial: item.serial ?? '',
    checkIntervalDays: formatNumberInput(item.checkIntervalDays),
  };
}

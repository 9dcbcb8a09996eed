import { z } from 'zod';

import { itemFieldSchemas } from '../../../components/equipment/itemFields';
import {
  addFieldRules,
  createNumberSchema,
  createPastDateSchema,
  createTextSchema,
} from '../../../components/form/fieldSchemas';
import { EQUIPMENT_LOG_KINDS, INSPECTION_RESULTS, MAX_ODOMETER_KM } from '../../../domain/fleet';
import { calendarDateSchema, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../../domain/schemas';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';

export function createResolutionSchema(today) {
  return z.object({
    resolvedOn: createPastDateSchema(today),
    resolutionNote: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }),
  });
}

export function getResolutionErrors({ date, resolvedOn }) {
  return {
    resolvedOn: resolvedOn < date && t('logForm.resolvedBeforeFault', { date: formatDate(date) }),
  };
}

function createInspectionSchema(baseSchema) {
  const schema = baseSchema.extend({
    kind: z.literal('inspection'),
    title: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredMessage: t('logForm.titleRequired'),
    }),
    result: z.enum(INSPECTION_RESULTS),
    nextDueOn: calendarDateSchema.nullable(),
    text: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }),
  });
  return addFieldRules(schema, ({ result, date, nextDueOn }) => ({
    nextDueOn:
      result === 'passed' &&
      nextDueOn !== null &&
      nextDueOn <= date &&
      t('logForm.dueBeforeInspection', { date: formatDate(date) }),
  })).overwrite((values) => (values.result === 'failed' ? { ...values, nextDueOn: null } : values));
}

function createFaultSchema(baseSchema, { today, isResolved }) {
  const schema = baseSchema.extend({
    kind: z.literal('fault'),
    text: createTextSchema({
      maxLength: MAX_LONG_TEXT_LENGTH,
      requiredMessage: t('logForm.faultRequired'),
    }),
    isOutOfService: z.boolean(),
    inspectionId: z.string().optional(),
  });
  return isResolved
    ? addFieldRules(schema.extend(createResolutionSchema(today).shape), getResolutionErrors)
    : schema;
}

function createEquipmentSchema(baseSchema) {
  const schema = baseSchema.extend({
    ...itemFieldSchemas,
    kind: z.enum(EQUIPMENT_LOG_KINDS),
    itemId: z.string().nullable(),
    text: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  });
  return addFieldRules(schema, ({ itemId, text }) => ({
    text: itemId === null && text === '' && t('itemForm.nameRequired'),
  }));
}

/** The form holds the fields of every kind; the output has only those of the selected kind. */
export function createLogFormSchema({ today, isResolved }) {
  const baseSchema = z.object({
    date: createPastDateSchema(today),
    odometerKm: createNumberSchema({
      min: 0,
      max: MAX_ODOMETER_KM,
      isInteger: true,
      isOptional: true,
    }),
  });
  return z.discriminatedUnion('kind', [
    createInspectionSchema(baseSchema),
    createFaultSchema(baseSchema, { today, isResolved }),
    createEquipmentSchema(baseSchema),
  ]);
}

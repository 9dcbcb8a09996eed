import { z } from 'zod';

import {
  addFieldRules,
  createPastDateSchema,
  createTextSchema,
} from '../../components/form/fieldSchemas';
import { QUALIFICATION_CATEGORIES } from '../../domain/qualifications';
import { calendarDateSchema, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../domain/schemas';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

function getExpiryError({ completedOn, expiresOn }) {
  return (
    completedOn &&
    expiresOn &&
    expiresOn < completedOn &&
    t('qualificationForm.expiryBeforeCompletion', { date: formatDate(completedOn) })
  );
}

export function createQualificationSchema(today) {
  const schema = z.object({
    name: createTextSchema({
      maxLength: MAX_NAME_LENGTH,
      requiredMessage: t('qualificationForm.nameRequired'),
    }),
    category: z.enum(QUALIFICATION_CATEGORIES),
    completedOn: createPastDateSchema(today).nullable(),
    expiresOn: calendarDateSchema.nullable(),
    plannedOn: calendarDateSchema.nullable(),
    note: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }),
  });
  return addFieldRules(schema, (values) => ({
    completedOn:
      !(values.completedOn || values.expiresOn || values.plannedOn) &&
      t('qualificationForm.dateRequired'),
    expiresOn: getExpiryError(values),
  }));
}

export function createCompletionSchema(today) {
  const schema = z.object({
    completedOn: createPastDateSchema(today),
    expiresOn: calendarDateSchema.nullable(),
  });
  return addFieldRules(schema, (values) => ({ expiresOn: getExpiryError(values) }));
}

export function createPlanSchema({ completedOn }) {
  const schema = z.object({ plannedOn: z.iso.date(t('qualificationForm.plannedOnRequired')) });
  return addFieldRules(schema, ({ plannedOn }) => ({
    plannedOn:
      completedOn &&
      plannedOn <= completedOn &&
      t('qualificationForm.planBeforeCompletion', { date: formatDate(completedOn) }),
  }));
}

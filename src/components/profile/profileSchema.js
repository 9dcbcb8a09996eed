import { z } from 'zod';

import { SHIFTS } from '../../domain/rotation';
import { calendarDateSchema } from '../../domain/schemas';
import { MAX_DISPLAY_NAME_LENGTH, ROLES } from '../../domain/settings';
import { t } from '../../i18n';
import { createTextSchema } from '../form/fieldSchemas';

export const identitySchema = z.object({
  displayName: createTextSchema({
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    requiredMessage: t('profileFields.nameRequired'),
  }),
  role: z.enum(ROLES),
  ownShift: z.enum(SHIFTS, t('profileFields.ownShiftRequired')),
});

export const rotationSchema = z.object({
  rotationRefDate: calendarDateSchema,
  rotationRefShift: z.enum(SHIFTS, t('profileFields.referenceShiftRequired')),
});

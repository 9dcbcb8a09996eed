import { z } from 'zod';

import { HALF_YEAR_KEY_PATTERN } from './halfYears';
import { SHIFTS } from './rotation';
import { calendarDateSchema, idSchema } from './schemas';

export const ROLES = ['firefighter', 'commander'];
export const THEME_NAMES = ['dark', 'light', 'system'];
export const DEFAULT_THEME_NAME = 'dark';
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_NORM_HOURS = 2000;
// The largest whole number that keeps a default norm within MAX_NORM_HOURS.
export const MAX_HOURS_PER_WEEKDAY = 15;

export const settingsSchema = z.object({
  displayName: z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  role: z.enum(ROLES),
  ownShift: z.enum(SHIFTS),
  previousShifts: z
    .array(z.object({ shift: z.enum(SHIFTS), endDate: calendarDateSchema }))
    .optional(),
  rotationRefDate: calendarDateSchema,
  rotationRefShift: z.enum(SHIFTS),
  theme: z.enum(THEME_NAMES),
  normOverrides: z.record(
    z.string().regex(HALF_YEAR_KEY_PATTERN),
    z.number().min(0).max(MAX_NORM_HOURS),
  ),
  defaultNorm: z
    .object({
      hoursPerWeekday: z.number().min(0).max(MAX_HOURS_PER_WEEKDAY),
      holidayCountry: z.literal('PL').nullable(),
      deductsSickShifts: z.boolean(),
    })
    .partial()
    .optional(),
  lastBackupOn: calendarDateSchema.optional(),
  chatRoomCode: z.string().nullable(),
  deviceId: idSchema,
});

/** Completes the first run's `profile` (name, role, shift and rotation) with the defaults. */
export function createInitialSettings(profile, deviceId) {
  return { ...profile, theme: DEFAULT_THEME_NAME, normOverrides: {}, chatRoomCode: null, deviceId };
}

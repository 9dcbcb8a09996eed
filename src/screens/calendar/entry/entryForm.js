import { z } from 'zod';

import {
  addFieldRules,
  createTextSchema,
  formatNumberInput,
  getNumberError,
} from '../../../components/form/fieldSchemas';
import { getDayOffset } from '../../../domain/dates';
import { isRangeDraft, MAX_RANGE_DAY_COUNT } from '../../../domain/entryPlan';
import { ENTRY_TYPES, getDefaultHours, getHoursConstraints } from '../../../domain/entryTypes';
import { parseDecimal } from '../../../domain/numbers';
import { calendarDateSchema, MAX_NAME_LENGTH } from '../../../domain/schemas';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';

/** Returns the text of the hours field for an entry of `type` with `hours`. */
export function formatHoursInput(type, hours = getDefaultHours(type)) {
  return getHoursConstraints(type) && hours > 0 ? formatNumberInput(hours) : '';
}

export function getEntryFormValues(day, editedEntry) {
  const type = editedEntry?.type ?? (day.hasImpliedDuty ? 'dayOff' : 'overtime');
  return {
    type,
    startDate: day.date,
    endDate: null,
    shiftInterval: '0',
    hours: formatHoursInput(type, editedEntry?.hours),
    label: editedEntry?.label ?? '',
    replacesConflicts: false,
    marksShiftsOff: false,
  };
}

export function getEndDateError({ startDate, endDate }) {
  if (endDate === null) {
    return null;
  }
  if (endDate < startDate) {
    return t('validation.dateOnOrAfter', { date: formatDate(startDate) });
  }
  return getDayOffset(startDate, endDate) >= MAX_RANGE_DAY_COUNT
    ? t('entry.rangeTooLong', { dayCount: MAX_RANGE_DAY_COUNT })
    : null;
}

export function getHoursError({ type, hours }) {
  const constraints = getHoursConstraints(type);
  return constraints && getNumberError(hours, constraints);
}

/** Returns why `plan` would add no entry, or null if it adds at least one. */
export function getEmptyPlanError(draft, { days, conflictingEntries }) {
  if (days.length > 0) {
    return null;
  }
  if (conflictingEntries.length === 0) {
    return draft.shiftInterval > 0
      ? t('entry.noShifts', { context: draft.type })
      : t('entry.noWeekdays');
  }
  return isRangeDraft(draft)
    ? t('entry.allDatesConflict')
    : t(`entry.conflict.${conflictingEntries[0].type}`);
}

/** Converts form values to a draft. Blank or unparsable hours become 0. */
export function createDraft(values) {
  const { type, hours, label } = values;
  return {
    ...values,
    hours: getHoursConstraints(type) ? (parseDecimal(hours) ?? 0) : getDefaultHours(type),
    label: label || null,
    shiftInterval: Number(values.shiftInterval),
  };
}

const entryFieldsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  shiftInterval: z.string(),
  hours: z.string(),
  label: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  replacesConflicts: z.boolean(),
  marksShiftsOff: z.boolean(),
});

/** `planDraft(draft)` returns the result of `planEntries` for the current schedule. */
export function createEntryFormSchema(planDraft) {
  return addFieldRules(entryFieldsSchema, (values) => {
    const endDateError = getEndDateError(values);
    const draft = createDraft(values);
    return {
      endDate: endDateError,
      hours: getHoursError(values),
      type: !endDateError && getEmptyPlanError(draft, planDraft(draft)),
    };
  }).transform(createDraft);
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema, formatNumberInput } from '../../components/form/fieldSchemas';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { NormBreakdown } from '../../components/NormBreakdown';
import { Notice } from '../../components/Notice';
import { showUndoToast } from '../../components/overlay/toasts';
import { ValueRow } from '../../components/ValueRow';
import { getHalfYearKey } from '../../domain/halfYears';
import { calculateHoursSummary } from '../../domain/hours';
import { getDefaultNorm } from '../../domain/norm';
import { MAX_HOURS_PER_WEEKDAY } from '../../domain/settings';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';

const defaultNormFormSchema = z
  .object({
    hoursPerWeekday: createNumberSchema({ min: 0, max: MAX_HOURS_PER_WEEKDAY }),
    deductsHolidays: z.boolean(),
    deductsSickShifts: z.boolean(),
  })
  .transform(({ deductsHolidays, ...values }) => ({
    ...values,
    holidayCountry: deductsHolidays ? 'PL' : null,
  }));

/** Shows the default norm that the form's current values give, while they are valid. */
function NormPreview({ control, halfYearKey }) {
  const today = useToday();
  const { settings, schedule } = useInitialStates();
  const { success, data: defaultNorm } = defaultNormFormSchema.safeParse(useWatch({ control }));
  if (!success) {
    return null;
  }
  const { norm } = calculateHoursSummary({
    settings: { ...settings, defaultNorm },
    entries: schedule.entries,
    halfYearKey,
    today,
  });
  const halfYear = formatHalfYear(halfYearKey);
  return (
    <>
      <NormBreakdown
        norm={norm}
        footer={
          <ValueRow
            label={t('defaultNorm.result', { halfYear })}
            value={formatHours(norm.defaultHours)}
          />
        }
      />
      <Notice
        message={
          norm.isOverridden
            ? t('defaultNorm.overridden', { halfYear, hours: formatHours(norm.hours) })
            : t('defaultNorm.scope')
        }
      />
    </>
  );
}

/** Previews the half-year `route.params.halfYearKey`, or else the current one. */
export function DefaultNormScreen({ route }) {
  const stores = useStores();
  const today = useToday();
  const savedNorm = getDefaultNorm(useInitialStates().settings);
  const form = useSchemaForm(defaultNormFormSchema, {
    hoursPerWeekday: formatNumberInput(savedNorm.hoursPerWeekday),
    deductsHolidays: savedNorm.holidayCountry !== null,
    deductsSickShifts: savedNorm.deductsSickShifts,
  });
  const { control } = form;

  async function handleSave(defaultNorm) {
    const change = await stores.update('settings', (settings) => ({ ...settings, defaultNorm }));
    showUndoToast(t('defaultNorm.saved'), change);
  }

  return (
    <FormScreen
      title={t('defaultNorm.title')}
      form={form}
      submitLabel={t('common.save')}
      onSave={handleSave}
    >
      <TextField
        control={control}
        name="hoursPerWeekday"
        label={t('defaultNorm.hoursPerWeekday')}
        hint={t('defaultNorm.hoursHint')}
        inputMode="decimal"
      />
      <SwitchField
        control={control}
        name="deductsHolidays"
        label={t('defaultNorm.holidays')}
        hint={t('defaultNorm.holidaysHint')}
      />
      <SwitchField
        control={control}
        name="deductsSickShifts"
        label={t('defaultNorm.sickShifts')}
        hint={t('defaultNorm.sickShiftsHint')}
      />
      <NormPreview
        control={control}
        halfYearKey={route.params?.halfYearKey ?? getHalfYearKey(today)}
      />
    </FormScreen>
  );
}

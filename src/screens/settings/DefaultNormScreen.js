import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema, formatNumberInput } from '../../components/form/fieldSchemas';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { showUndoToast } from '../../components/overlay/toasts';
import { RowCard } from '../../components/RowCard';
import { ValueRow } from '../../components/ValueRow';
import { getHalfYearKey } from '../../domain/halfYears';
import { calculateHoursSummary } from '../../domain/hours';
import { getDefaultNorm } from '../../domain/norm';
import { MAX_HOURS_PER_WEEKDAY } from '../../domain/settings';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';

const defaultNormFormSchema = z.object({
  hoursPerWeekday: createNumberSchema({ min: 0, max: MAX_HOURS_PER_WEEKDAY }),
});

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
      <RowCard>
        <ValueRow
          label={t('defaultNorm.result', { halfYear })}
          value={formatHours(norm.defaultHours)}
        />
      </RowCard>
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

export function DefaultNormScreen() {
  const stores = useStores();
  const today = useToday();
  const savedNorm = getDefaultNorm(useInitialStates().settings);
  const form = useSchemaForm(defaultNormFormSchema, {
    hoursPerWeekday: formatNumberInput(savedNorm.hoursPerWeekday),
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
      <NormPreview control={control} halfYearKey={getHalfYearKey(today)} />
    </FormScreen>
  );
}

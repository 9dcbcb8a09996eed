import { z } from 'zod';

import { createNumberSchema, formatNumberInput } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/overlay/toasts';
import { setNormOverride } from '../../domain/norm';
import { MAX_NORM_HOURS } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';

const normFormSchema = z.object({ hours: createNumberSchema({ min: 0, max: MAX_NORM_HOURS }) });

export function NormSheet({ halfYearKey, norm, onClose }) {
  const stores = useStores();
  const form = useSchemaForm(normFormSchema, { hours: formatNumberInput(norm.hours) });

  async function handleSave({ hours }) {
    // An unchanged value must not turn the default norm into an override.
    if (hours !== norm.hours) {
      await stores.update('settings', (settings) => setNormOverride(settings, halfYearKey, hours));
      showToast(t('norm.saved'));
    }
  }

  return (
    <FormSheet
      title={t('norm.sheetTitle', { halfYear: formatHalfYear(halfYearKey) })}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hours"
        label={t('norm.hours')}
        hint={t('norm.hint', { hours: formatHours(norm.defaultHours) })}
        inputMode="decimal"
      />
    </FormSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { createNumberSchema, formatNumberInput } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Icon } from '../../components/Icon';
import { useDialogs } from '../../components/overlay/ChoiceDialogProvider';
import { showToast } from '../../components/overlay/toasts';
import { Row } from '../../components/Row';
import { RowCard } from '../../components/RowCard';
import { setNormOverride } from '../../domain/norm';
import { MAX_NORM_HOURS } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatHalfYear, formatHours } from '../../i18n/format';

const normFormSchema = z.object({ hours: createNumberSchema({ min: 0, max: MAX_NORM_HOURS }) });

export function NormSheet({ halfYearKey, norm, onClose }) {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const stores = useStores();
  const form = useSchemaForm(normFormSchema, { hours: formatNumberInput(norm.hours) });

  async function handleSave({ hours }) {
    // An unchanged value must not turn the default norm into an override.
    if (hours !== norm.hours) {
      await stores.update('settings', (settings) => setNormOverride(settings, halfYearKey, hours));
      showToast(t('norm.saved'));
    }
  }

  async function handleOpenDefault() {
    if (!form.formState.isDirty || (await confirmDiscard())) {
      onClose();
      navigation.navigate('DefaultNorm', { halfYearKey });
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
      <RowCard>
        <Row
          icon="scale-balance"
          tone="primary"
          title={t('defaultNorm.title')}
          subtitle={t('norm.defaultHint')}
          onPress={handleOpenDefault}
        >
          <Icon name="chevron-right" />
        </Row>
      </RowCard>
    </FormSheet>
  );
}

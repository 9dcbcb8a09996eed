import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { showUndoToast } from '../../components/overlay/toasts';
import { IdentityFields } from '../../components/profile/IdentityFields';
import { RotationFields } from '../../components/profile/RotationFields';
import { isSameRotation } from '../../domain/rotation';
import { listTransfers } from '../../domain/transfers';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { applyProfileValues, createProfileFormSchema, SHIFT_CHANGE_KINDS } from './profileForm';

const KIND_OPTIONS = SHIFT_CHANGE_KINDS.map((value) => ({
  value,
  label: t(`transfers.kinds.${value}`),
}));

function describeCorrection(settings) {
  const lastTransfer = listTransfers(settings).at(-1);
  return lastTransfer
    ? t('transfers.correctionSince', { date: formatDate(lastTransfer.startDate) })
    : t('transfers.correction');
}

export function ProfileFormScreen() {
  const stores = useStores();
  const { settings } = useInitialStates();
  const form = useSchemaForm(createProfileFormSchema(settings), {
    ...settings,
    shiftChangeKind: 'transfer',
    transferDate: useToday(),
  });
  const { control } = form;
  const values = useWatch({ control });
  const hasNewShift = values.ownShift !== settings.ownShift;
  const isCorrection = values.shiftChangeKind === 'correction';

  async function handleSave(validValues) {
    const change = await stores.update('settings', (state) =>
      applyProfileValues(state, validValues),
    );
    showUndoToast(t('profile.saved'), change);
  }

  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      submitLabel={t('profile.save')}
      summary={
        !isSameRotation(settings, values) && (
          <Notice tone="warning" message={t('profile.rotationChanged')} />
        )
      }
      onSave={handleSave}
    >
      <IdentityFields control={control} />
      {hasNewShift && (
        <SegmentedField
          control={control}
          name="shiftChangeKind"
          label={t('transfers.question')}
          hint={isCorrection && describeCorrection(settings)}
          options={KIND_OPTIONS}
        />
      )}
      {hasNewShift && !isCorrection && (
        <DateField
          control={control}
          name="transferDate"
          label={t('transfers.date')}
          hint={t('transfers.dateHint')}
        />
      )}
      <RotationFields control={control} profile={applyProfileValues(settings, values)} />
    </FormScreen>
  );
}

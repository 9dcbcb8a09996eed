import { useWatch } from 'react-hook-form';

import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showUndoToast } from '../../components/overlay/toasts';
import { IdentityFields } from '../../components/profile/IdentityFields';
import { identitySchema, rotationSchema } from '../../components/profile/profileSchema';
import { RotationFields } from '../../components/profile/RotationFields';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { t } from '../../i18n';

const profileFormSchema = identitySchema.extend(rotationSchema.shape);

export function ProfileFormScreen() {
  const stores = useStores();
  const { settings } = useInitialStates();
  const form = useSchemaForm(profileFormSchema, settings);
  const { control } = form;
  const ownShift = useWatch({ control, name: 'ownShift' });

  async function handleSave(profile) {
    const change = await stores.update('settings', (state) => ({ ...state, ...profile }));
    showUndoToast(t('profile.saved'), change);
  }

  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      submitLabel={t('profile.save')}
      onSave={handleSave}
    >
      <IdentityFields control={control} />
      <RotationFields control={control} ownShift={ownShift} />
    </FormScreen>
  );
}

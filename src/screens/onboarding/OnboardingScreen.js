import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormLayout } from '../../components/form/FormLayout';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { RestoreRow } from '../../components/import/RestoreRow';
import { hideToast, showInvalidFormToast } from '../../components/overlay/toasts';
import { IdentityFields } from '../../components/profile/IdentityFields';
import { identitySchema, rotationSchema } from '../../components/profile/profileSchema';
import { RotationFields } from '../../components/profile/RotationFields';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { createInitialSettings } from '../../domain/settings';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { StepHeading } from './StepHeading';

export function OnboardingScreen() {
  const stores = useStores();
  const { createId } = useServices();
  const today = useToday();
  // The validated values of step 1, or null while step 1 is shown.
  const [identity, setIdentity] = useState(null);
  const identityForm = useSchemaForm(identitySchema, {
    displayName: '',
    role: 'firefighter',
    ownShift: null,
  });
  const rotationForm = useSchemaForm(rotationSchema, {
    rotationRefDate: today,
    rotationRefShift: null,
  });
  const { submitForm, isBusy, errorMessage } = useFormSubmit(rotationForm, {
    onSave: (rotation) =>
      stores.update('settings', () =>
        createInitialSettings({ ...identity, ...rotation }, createId()),
      ),
  });
  const handleNext = identityForm.handleSubmit((values) => {
    hideToast();
    setIdentity(values);
  }, showInvalidFormToast);
  const handleBack = () => setIdentity(null);
  useBackHandler(handleBack, identity !== null);

  if (identity === null) {
    return (
      <Screen key="identity">
        <FormLayout footer={<Button label={t('onboarding.next')} onPress={handleNext} />}>
          <StepHeading
            stepNumber={1}
            title={t('onboarding.identityTitle')}
            message={t('onboarding.identityMessage')}
          />
          <IdentityFields control={identityForm.control} />
          <RowCard>
            <RestoreRow subtitle={t('backup.firstRunHint')} />
          </RowCard>
        </FormLayout>
      </Screen>
    );
  }

  return (
    <Screen key="rotation">
      <FormLayout
        errorMessage={errorMessage}
        footer={
          <View style={layout.wrap}>
            <Button mode="outlined" label={t('common.back')} onPress={handleBack} />
            <Button
              label={errorMessage ? t('common.retry') : t('onboarding.finish')}
              isBusy={isBusy}
              onPress={submitForm}
              style={layout.grow}
            />
          </View>
        }
      >
        <StepHeading
          stepNumber={2}
          title={t('onboarding.rotationTitle')}
          message={t('onboarding.rotationMessage')}
        />
        <RotationFields control={rotationForm.control} profile={identity} />
      </FormLayout>
    </Screen>
  );
}

import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDialogs } from '../../components/overlay/ChoiceDialogProvider';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useAction } from '../../components/useAction';
import { createFileName } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';

/** Shown instead of the app while the store `storeName` cannot be loaded. */
export function RecoveryScreen({ storeName }) {
  const stores = useStores();
  const { files } = useServices();
  const { requestConfirmation } = useDialogs();
  const today = useToday();
  const errorCode = useStore(stores.loadStatus, (statuses) => statuses[storeName]);
  const storeLabel = t(`recovery.parts.${storeName}`);

  const [handleReload, isReloading] = useAction(async () => {
    await stores.load();
    const status = stores.loadStatus.getState()[storeName];
    if (status !== 'loaded') {
      throw new Error(`Store "${storeName}" has load status "${status}" after reloading`);
    }
  }, t('recovery.reloadFailed'));

  const [handleSaveCopy, isSavingCopy] = useAction(async () => {
    const text = await stores.readStoredValue(storeName);
    await files.shareJson({
      fileName: createFileName(['recovered', storeName, today], 'json'),
      text,
    });
  }, t('recovery.copyFailed'));

  const [handleReset] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('recovery.resetTitle', { storeLabel }),
      message: t('recovery.resetMessage', { storeLabel }),
      confirmLabel: t('recovery.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await stores.reset(storeName);
    }
  });

  return (
    <Screen>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <EmptyState
          icon="database-alert-outline"
          tone="warning"
          title={t('recovery.title', { storeLabel })}
          message={t(`recovery.causes.${errorCode}`)}
        />
      </ScrollView>
      <ScreenFooter>
        <Button label={t('common.tryAgain')} isBusy={isReloading} onPress={handleReload} />
        <Button
          mode="outlined"
          label={t('recovery.saveCopy')}
          isBusy={isSavingCopy}
          onPress={handleSaveCopy}
        />
        <Button mode="text" tone="error" label={t('recovery.reset')} onPress={handleReset} />
      </ScreenFooter>
    </Screen>
  );
}

import { Row } from '../../components/Row';
import { useAction } from '../../components/useAction';
import { useServices } from '../../hooks/useServices';
import { useShareJson } from '../../hooks/useShareJson';
import { useStores, useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { createBackup } from '../../stores/backup';

export function BackupRow() {
  const stores = useStores();
  const { clock } = useServices();
  const shareJson = useShareJson();
  const { lastBackupOn } = useStoreState('settings');
  const setBackupDate = (settings) => ({ ...settings, lastBackupOn: clock.getToday() });

  const [handleBackup, isBackingUp] = useAction(async () => {
    const states = stores.getStates();
    const backup = createBackup(
      { ...states, settings: setBackupDate(states.settings) },
      clock.getTimestamp(),
    );
    // Indentation could take the backup of full stores past the import size limit.
    await shareJson('backup', backup, '');
    await stores.update('settings', setBackupDate);
  }, t('errors.shareFailed'));

  return (
    <Row
      icon="content-save"
      tone="primary"
      title={t('backup.create')}
      subtitle={
        lastBackupOn ? t('backup.lastOn', { date: formatDate(lastBackupOn) }) : t('backup.never')
      }
      isBusy={isBackingUp}
      onPress={handleBackup}
    />
  );
}

import { useForm } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useInitialStates, useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatDate, formatNumber, joinCaption } from '../../i18n/format';
import { parseBackup } from '../../stores/backup';
import { FormSheet } from '../form/FormSheet';
import { Notice } from '../Notice';
import { showToast, showUndoToast } from '../overlay/toasts';
import { Row } from '../Row';
import { RowCard } from '../RowCard';
import { ValueRow } from '../ValueRow';
import { useFileImport } from './useFileImport';

function countRecords({ schedule, vehicles, equipment, qualifications, questions, testResults }) {
  return {
    entries: schedule.entries.length,
    notes: schedule.notes.length,
    qualifications: qualifications.length,
    vehicles: vehicles.vehicles.length,
    logs: vehicles.logs.length,
    equipment: equipment.length,
    questions: questions.length,
    testResults: testResults.length,
  };
}

function RestoreSheet({ states, onClose }) {
  const stores = useStores();
  const form = useForm();
  const currentStates = useInitialStates();
  const currentCounts = countRecords(currentStates);
  const isFirstRun = currentStates.settings === null;
  const isDeviceEmpty = isFirstRun && Object.values(currentCounts).every((count) => count === 0);
  const { displayName, lastBackupOn } = states.settings;

  async function handleRestore() {
    const change = await stores.updateMany(() => states);
    if (isFirstRun) {
      showToast(t('backup.restored'));
    } else {
      showUndoToast(t('backup.restored'), change);
    }
  }

  return (
    <FormSheet
      title={t('backup.restoreTitle')}
      subtitle={joinCaption([displayName, lastBackupOn && formatDate(lastBackupOn)])}
      form={form}
      submitLabel={t('backup.confirm')}
      summary={!isDeviceEmpty && <Notice tone="warning" message={t('backup.replaces')} />}
      onSave={handleRestore}
      onClose={onClose}
    >
      <RowCard>
        {Object.entries(countRecords(states)).map(([name, count]) => (
          <ValueRow
            key={name}
            label={t(`backup.records.${name}`)}
            value={
              isDeviceEmpty || count === currentCounts[name]
                ? formatNumber(count)
                : t('backup.countChange', { backupCount: count, currentCount: currentCounts[name] })
            }
          />
        ))}
      </RowCard>
    </FormSheet>
  );
}

export function RestoreRow({ subtitle }) {
  const stores = useStores();
  const { createId } = useServices();
  const { parsedFile, pickFile, isPicking, clearFile } = useFileImport((text) =>
    parseBackup(text, stores.getStates().settings ?? { chatRoomCode: null, deviceId: createId() }),
  );
  return (
    <>
      <Row
        icon="backup-restore"
        tone="primary"
        title={t('backup.restore')}
        subtitle={subtitle}
        isBusy={isPicking}
        onPress={pickFile}
      />
      {parsedFile && <RestoreSheet states={parsedFile} onClose={clearFile} />}
    </>
  );
}

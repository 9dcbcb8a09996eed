import { useState } from 'react';

import { useFileImport } from '../../../components/import/useFileImport';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { parseScheduleFile } from '../../../domain/scheduleFile';
import { t } from '../../../i18n';
import { ExportSheet } from './ExportSheet';
import { ScheduleImportSheet } from './ScheduleImportSheet';

export function ScheduleMenu() {
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { parsedFile, pickFile, isPicking, clearFile } = useFileImport(parseScheduleFile);
  return (
    <>
      <OverflowMenu
        title={t('scheduleFile.menu')}
        isBusy={isPicking}
        items={[
          {
            icon: 'export-variant',
            title: t('scheduleFile.export'),
            subtitle: t('scheduleFile.exportHint'),
            onPress: () => setIsExportOpen(true),
          },
          {
            icon: 'tray-arrow-down',
            title: t('scheduleFile.import'),
            subtitle: t('import.hint'),
            onPress: pickFile,
          },
        ]}
      />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
      {parsedFile && <ScheduleImportSheet file={parsedFile} onClose={clearFile} />}
    </>
  );
}

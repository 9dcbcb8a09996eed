import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RadioField } from '../../../components/form/RadioField';
import { SwitchField } from '../../../components/form/SwitchField';
import { ImportSheet } from '../../../components/import/ImportSheet';
import { Notice } from '../../../components/Notice';
import { showUndoToast } from '../../../components/overlay/toasts';
import { getShiftForDate } from '../../../domain/rotation';
import {
  getAdoptableSettings,
  mergeSchedule,
  replaceSchedule,
} from '../../../domain/scheduleImport';
import { useInitialStates, useStores } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDateRange, joinLines, joinSentences } from '../../../i18n/format';
import { describeCounts } from './describeCounts';

function describeDateRange({ entries, notes }) {
  const dates = [...entries, ...notes].map(({ date }) => date).sort();
  return dates.length > 0 ? formatDateRange(dates[0], dates.at(-1)) : null;
}

function describeMerge({ addedCount, updatedCount, changedNoteCount }) {
  return joinSentences([
    t('scheduleFile.mergeEntries', { count: addedCount }),
    updatedCount > 0 && t('scheduleFile.updatesEntries', { count: updatedCount }),
    changedNoteCount > 0 && t('scheduleFile.mergeNotes', { count: changedNoteCount }),
    t('import.keepsRest'),
  ]);
}

function AdoptionSwitch({ control, settings, adoptableSettings }) {
  const today = useToday();
  const { rotationRefDate, ownShift } = adoptableSettings;
  if (!rotationRefDate && !ownShift) {
    return null;
  }
  const hint = joinLines([
    rotationRefDate &&
      t('scheduleFile.rotationDiffers', {
        fileShift: getShiftForDate(adoptableSettings, today),
        currentShift: getShiftForDate(settings, today),
      }),
    ownShift === settings.ownShift && t('scheduleFile.movesDiffer'),
    ownShift &&
      ownShift !== settings.ownShift &&
      t('scheduleFile.shiftDiffers', { fileShift: ownShift, currentShift: settings.ownShift }),
  ]);
  return (
    <SwitchField
      control={control}
      name="adoptsSettings"
      label={ownShift ? t('scheduleFile.adoptShift') : t('scheduleFile.adoptRotation')}
      hint={hint}
    />
  );
}

export function ScheduleImportSheet({ file, onClose }) {
  const stores = useStores();
  const { settings, schedule } = useInitialStates();
  const form = useForm({ defaultValues: { mode: 'merge', adoptsSettings: false } });
  const { control } = form;
  const plans = useMemo(
    () => ({ merge: mergeSchedule(schedule, file), replace: replaceSchedule(file) }),
    [schedule, file],
  );
  const plan = plans[useWatch({ control, name: 'mode' })];
  const adoptableSettings = getAdoptableSettings(settings, file);
  const mergeOption = {
    value: 'merge',
    label: t('scheduleFile.merge'),
    description: describeMerge(plans.merge),
  };
  const replaceOption = {
    value: 'replace',
    label: t('scheduleFile.replace'),
    description: t('scheduleFile.replaceEffect', {
      removed: describeCounts(schedule),
      added: describeCounts(plans.replace.schedule),
    }),
  };

  async function handleImport({ adoptsSettings }) {
    const change = await stores.updateMany((states) => ({
      schedule: plan.schedule,
      ...(adoptsSettings && { settings: { ...states.settings, ...adoptableSettings } }),
    }));
    showUndoToast(t('scheduleFile.imported'), change);
  }

  return (
    <ImportSheet
      title={t('scheduleFile.import')}
      subtitle={file.scope === 'crew' && t('scheduleFile.crewFile')}
      form={form}
      content={{ title: describeCounts(file), subtitle: describeDateRange(file) }}
      skippedRows={plan.skippedRows}
      storeName="schedule"
      nextState={plan.schedule}
      onSave={handleImport}
      onClose={onClose}
    >
      {file.scope === 'crew' ? (
        <Notice message={mergeOption.description} />
      ) : (
        <RadioField control={control} name="mode" options={[mergeOption, replaceOption]} />
      )}
      <AdoptionSwitch control={control} settings={settings} adoptableSettings={adoptableSettings} />
    </ImportSheet>
  );
}

import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { SuggestionField } from '../../../components/form/SuggestionField';
import { TextField } from '../../../components/form/TextField';
import { addCalendarMonths } from '../../../domain/dates';
import { INSPECTION_RESULTS } from '../../../domain/fleet';
import { proposeNextDueOn } from '../../../domain/inspections';
import { t } from '../../../i18n';
import { layout } from '../../../theme/layout';
import { DateAndOdometerFields } from './DateAndOdometerFields';

const COMMON_TITLES = t('logForm.commonTitles', { returnObjects: true });
const RESULT_OPTIONS = INSPECTION_RESULTS.map((value) => ({
  value,
  label: t(`log.states.${value}`),
}));
const SHORTCUT_MONTH_COUNTS = [1, 6, 12];

/** Until the user picks a date, the due date follows the inspection's title and date. */
function NextDueField({ form: { control, setValue }, logs }) {
  const [title, date, dueSource, nextDueOn] = useWatch({
    control,
    name: ['title', 'date', 'dueSource', 'nextDueOn'],
  });
  const proposedDate = proposeNextDueOn(logs, { title, date });

  useEffect(() => {
    if (dueSource !== 'manual') {
      const dueOn = dueSource === 'previous' ? proposedDate : addCalendarMonths(date, dueSource);
      setValue('nextDueOn', dueOn, { shouldDirty: true });
    }
  }, [dueSource, proposedDate, date, setValue]);

  return (
    <View style={layout.tightColumn}>
      <DateField
        control={control}
        name="nextDueOn"
        label={t('logForm.nextDue')}
        hint={dueSource === 'previous' && nextDueOn && t('logForm.sameInterval')}
        isOptional
        onChange={() => setValue('dueSource', 'manual')}
      />
      <ChipRow>
        {SHORTCUT_MONTH_COUNTS.map((monthCount) => (
          <Chip
            key={monthCount}
            label={t(`logForm.shortcuts.${monthCount}`)}
            isSelected={nextDueOn === addCalendarMonths(date, monthCount)}
            onPress={() => setValue('dueSource', monthCount)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function InspectionFields({ form, fleet, logs }) {
  const { control } = form;
  const isPassed = useWatch({ control, name: 'result' }) === 'passed';
  return (
    <>
      <SuggestionField
        control={control}
        name="title"
        label={t('logForm.title')}
        suggestions={[...COMMON_TITLES, ...fleet.logs.map(({ title }) => title)]}
      />
      <DateAndOdometerFields control={control} />
      <SegmentedField
        control={control}
        name="result"
        label={t('logForm.result')}
        hint={!isPassed && t('logForm.failedHint')}
        options={RESULT_OPTIONS}
      />
      {isPassed && <NextDueField form={form} logs={logs} />}
      <TextField control={control} name="text" label={t('common.optionalNotes')} multiline />
    </>
  );
}

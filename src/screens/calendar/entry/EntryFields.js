import { useController, useWatch } from 'react-hook-form';

import { ENTRY_TYPE_ICONS } from '../../../components/entryTypeIcons';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { TileGrid } from '../../../components/form/TileGrid';
import { isRangeDraft } from '../../../domain/entryPlan';
import { ENTRY_TYPES, getHoursConstraints } from '../../../domain/entryTypes';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatCompactDate } from '../../../i18n/format';
import { formatHoursInput } from './entryForm';
import { PlanOptions } from './PlanSummary';

const TYPE_OPTIONS = ENTRY_TYPES.map((type) => ({
  value: type,
  label: t(`entryTypes.${type}`),
  icon: ENTRY_TYPE_ICONS[type],
  tone: type,
}));

const REPEAT_OPTIONS = ['0', '1', '2', '3', '4'].map((value) => ({
  value,
  label: t(`entry.shiftIntervals.${value}`),
}));

export function EntryFields({ form, allowsRange, planDraft }) {
  const { control } = form;
  const today = useToday();
  const { field: typeField } = useController({ control, name: 'type' });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const hoursConstraints = getHoursConstraints(typeField.value);
  const formatValue = (date) => formatCompactDate(date, today);

  function handleTypeChange(type) {
    const hasDefaultHours = form.getValues('hours') === formatHoursInput(typeField.value);
    if (hasDefaultHours) {
      form.setValue('hours', formatHoursInput(type));
    }
    typeField.onChange(type);
  }

  return (
    <>
      <TileGrid
        label={t('entry.type')}
        options={TYPE_OPTIONS}
        columnCount={5}
        value={typeField.value}
        onChange={handleTypeChange}
      />
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={allowsRange ? t('entry.from') : t('common.date')}
          formatValue={formatValue}
        />
        {allowsRange && (
          <DateField
            control={control}
            name="endDate"
            label={t('entry.until')}
            isOptional
            fallbackDate={startDate}
            formatValue={formatValue}
          />
        )}
      </FieldRow>
      {isRangeDraft({ startDate, endDate }) && (
        <SelectField
          control={control}
          name="shiftInterval"
          label={t('entry.repeat')}
          options={REPEAT_OPTIONS}
        />
      )}
      <PlanOptions control={control} planDraft={planDraft} />
      {hoursConstraints && (
        <TextField
          control={control}
          name="hours"
          label={hoursConstraints.isOptional ? t('entry.optionalHours') : t('entry.hours')}
          inputMode="decimal"
        />
      )}
      <TextField control={control} name="label" label={t('entry.label')} />
    </>
  );
}

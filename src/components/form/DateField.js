import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import { FieldButton } from './FieldButton';
import { PickerDialog } from './PickerDialog';

function DatePickerDialog({ title, initialDate, onConfirm, onDismiss }) {
  const { datePicker, firstWeekday } = useServices();
  const { Picker, hasOwnDialog } = datePicker;
  if (hasOwnDialog) {
    return (
      <Picker
        value={initialDate}
        firstWeekday={firstWeekday}
        onChange={onConfirm}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <PickerDialog
      title={title}
      initialValue={initialDate}
      renderPicker={(date, setDate) => <Picker value={date} onChange={setDate} />}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}

/**
 * A field whose value is a calendar date or null. While it is null, the picker opens at
 * `fallbackDate`, or else today. `onChange(date, previousDate)` runs after the value has changed.
 */
export function DateField({
  control,
  name,
  label,
  isOptional,
  fallbackDate,
  formatValue = formatDate,
  onChange,
  ...buttonProps
}) {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleChange(date) {
    setIsPickerOpen(false);
    field.onChange(date);
    onChange?.(date, field.value);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={field.value && formatValue(field.value)}
        icon="calendar"
        error={fieldState.error}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional && (() => handleChange(null))}
        {...buttonProps}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          initialDate={field.value ?? fallbackDate ?? today}
          onConfirm={handleChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

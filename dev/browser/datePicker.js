import { MAX_DATE, MIN_DATE } from '../../src/domain/schemas';

const INPUT_STYLE = { margin: 16, padding: 12, fontSize: 16 };

function BrowserDatePicker({ value, onChange }) {
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Selected date"
      required
      min={MIN_DATE}
      max={MAX_DATE}
      defaultValue={value}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

export const browserDatePicker = { hasOwnDialog: false, Picker: BrowserDatePicker };

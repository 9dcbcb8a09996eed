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
      min="1900-01-01"
      max="2100-12-31"
      defaultValue={value}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

export const browserDatePicker = { hasOwnDialog: false, Picker: BrowserDatePicker };

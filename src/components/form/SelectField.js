import { useController } from 'react-hook-form';

import { FieldButton } from './FieldButton';
import { OptionPicker } from './OptionPicker';

/** A field whose value is always that of one of `options` (`{ value, label }`). */
export function SelectField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  const text = options.find(({ value }) => value === field.value).label;
  return (
    <OptionPicker
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      renderAnchor={(openPicker) => (
        <FieldButton label={label} text={text} icon="menu-down" onPress={openPicker} />
      )}
    />
  );
}

import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { Chip, ChipRow } from '../Chip';
import { TextField } from './TextField';

/** An integer field with a chip for each of `shortcuts` (`{ value, label }`, with text values). */
export function ShortcutNumberField({ control, name, label, shortcuts }) {
  const { field } = useController({ control, name });
  return (
    <View style={layout.tightColumn}>
      <TextField control={control} name={name} label={label} inputMode="numeric" />
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.value}
            label={shortcut.label}
            isSelected={shortcut.value === field.value}
            onPress={() => field.onChange(shortcut.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PickerDialog } from './PickerDialog';

function NativePicker({ label, options, value, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      {...pickerProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** The iOS picker is an inline wheel, so the anchor opens it in a dialog. */
function WheelPicker({ label, options, value, onChange, renderAnchor }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      {renderAnchor(() => setIsOpen(true))}
      {isOpen && (
        <PickerDialog
          title={label}
          initialValue={value}
          renderPicker={(wheelValue, setWheelValue) => (
            <NativePicker
              label={label}
              options={options}
              value={wheelValue}
              onChange={setWheelValue}
              itemStyle={{ color: colors.onSurface }}
            />
          )}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The Android picker opens its own dialog, so it covers the anchor invisibly and takes the press. */
function SpinnerPicker({ renderAnchor, ...pickerProps }) {
  return (
    <View>
      <View aria-hidden>{renderAnchor()}</View>
      <NativePicker {...pickerProps} style={[StyleSheet.absoluteFill, styles.invisible]} />
    </View>
  );
}

/**
 * Selects one of `options` (`{ value, label }`, with string values) in the system picker.
 * `renderAnchor(openPicker)` renders the visible control.
 */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : SpinnerPicker;

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  invisible: { opacity: 0.01 },
});

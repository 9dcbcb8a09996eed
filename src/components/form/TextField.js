import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { FIELD_HEIGHT, radius, spacing } from '../../theme/tokens';
import { useIsInSheet } from '../overlay/SheetContext';
import { FieldMessage } from './FieldMessage';

/** `inputProps` go to Paper's TextInput. A multiline field that `isShort` starts at one line. */
export function TextField({ control, name, label, hint, isShort, style, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { colors } = useTheme();
  const isInSheet = useIsInSheet();
  const Input = isInSheet ? BottomSheetTextInput : NativeTextInput;
  return (
    <View style={style}>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        error={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        render={(props) => <Input {...props} />}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && [styles.multiline, isShort && styles.shortMultiline]}
        style={[
          !inputProps.multiline && styles.singleLine,
          { backgroundColor: isInSheet ? colors.surface : colors.background },
        ]}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  singleLine: { height: FIELD_HEIGHT },
  // Margins replace Paper's vertical padding, so that scrolled text stays clear of the label.
  multiline: {
    minHeight: 88,
    maxHeight: 176,
    marginTop: 15,
    marginBottom: spacing.sm,
    paddingTop: 0,
    paddingBottom: 0,
  },
  shortMultiline: { minHeight: 0 },
});

import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A boolean field. The whole row is the control. */
export function SwitchField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={field.value}
      accessibilityHint={hint}
      onPress={() => field.onChange(!field.value)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="titleSmall">{label}</Text>
        {hint && <Text tone="muted">{hint}</Text>}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={field.value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  indicator: { pointerEvents: 'none' },
});

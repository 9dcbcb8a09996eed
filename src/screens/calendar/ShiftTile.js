import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getDayColors } from '../../components/getDayColors';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import { GRID_MAX_FONT_SCALE, radius } from '../../theme/tokens';

/** The numeral of the shift on duty on `day`. */
export function ShiftTile({ day }) {
  const { backgroundColor, shiftTone } = getDayColors(useTheme(), day);
  return (
    <View aria-hidden style={[layout.center, styles.tile, { backgroundColor }]}>
      <Text variant="numeralLarge" tone={shiftTone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {day.shift}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radius.field },
});

import { ScrollView, View } from 'react-native';

import { formatNumber } from '../i18n/format';
import { createStylesHook } from '../theme/createStylesHook';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, count, trailingIcon, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const text = count === undefined ? label : `${label} ${formatNumber(count)}`;
  const tone = isSelected ? 'primary' : 'default';
  return (
    <Touchable
      aria-label={text}
      aria-selected={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[layout.center, styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="labelLarge" tone={tone} numberOfLines={1} style={layout.shrink}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    flexDirection: 'row',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.cell,
    borderColor: colors.outlineVariant,
  },
  selectedChip: { borderColor: 'transparent', backgroundColor: tones.primary.container },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

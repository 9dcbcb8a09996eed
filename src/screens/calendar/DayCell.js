import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ENTRY_TYPE_ICONS } from '../../components/entryTypeIcons';
import { getDayColors } from '../../components/getDayColors';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDayOfMonth } from '../../domain/dates';
import { t } from '../../i18n';
import { describeDay } from '../../i18n/describeDay';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { GRID_MAX_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { NOTE_ICON } from './dayBadges';

const MAX_MARK_COUNT = 2;
const ADJACENT_MONTH_COLORS = { textTone: 'muted', shiftTone: 'muted' };

function DayMarks({ day }) {
  const styles = useStyles();
  const marks = day.entries.map(({ type }) => ({ name: ENTRY_TYPE_ICONS[type], tone: type }));
  if (day.note) {
    marks.push({ name: NOTE_ICON, tone: 'default' });
  }
  const visibleMarks = marks.length > MAX_MARK_COUNT ? marks.slice(0, MAX_MARK_COUNT - 1) : marks;
  const hiddenCount = marks.length - visibleMarks.length;
  return (
    <View style={styles.marks}>
      {visibleMarks.map((mark, index) => (
        <View key={index} style={[layout.center, styles.mark]}>
          <Icon {...mark} size="xs" />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[layout.center, styles.mark]}>
          <Text variant="labelSmall" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

export function DayCell({ day, isToday, isInMonth, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  const { backgroundColor, textTone, shiftTone } = isInMonth
    ? getDayColors(theme, day)
    : ADJACENT_MONTH_COLORS;
  const isAbsentFromOwnShift = isInMonth && day.isOwnShift && !day.isOnDuty;
  return (
    <Touchable
      aria-label={describeDay(day)}
      accessibilityHint={isToday ? t('common.today') : undefined}
      onPress={() => onSelect(day.date)}
      style={[styles.cell, { backgroundColor }]}
    >
      {isAbsentFromOwnShift && (
        <View style={[styles.outline, { borderColor: theme.tones[day.shift].color }]} />
      )}
      {isToday && <View style={styles.todayRing} />}
      <View style={styles.labels}>
        <Text
          variant={isInMonth ? 'labelLarge' : 'bodyMedium'}
          tone={textTone}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {getDayOfMonth(day.date)}
        </Text>
        <Text variant="numeralSmall" tone={shiftTone} allowFontScaling={false}>
          {day.shift}
        </Text>
      </View>
      {(day.entries.length > 0 || day.note) && <DayMarks day={day} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: 50,
    paddingVertical: spacing.xs,
    borderRadius: radius.cell,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: radius.cell },
  todayRing: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderRadius: radius.cell + 3,
    borderColor: colors.onSurface,
  },
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: '9%',
  },
  marks: { flexDirection: 'row', gap: 1, paddingHorizontal: '7%' },
  mark: {
    flexShrink: 1,
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));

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
import { GRID_MAX_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { HOLIDAY_ICON, NOTE_ICON } from './dayBadges';

const MARK_SIZE = 20;
const ADJACENT_MONTH_COLORS = { textTone: 'muted', shiftTone: 'muted' };

function listMarks({ entries, holidayName, note }) {
  return [
    ...entries.map(({ type }) => ({ name: ENTRY_TYPE_ICONS[type], tone: type })),
    holidayName && { name: HOLIDAY_ICON, tone: 'error' },
    note && { name: NOTE_ICON, tone: 'default' },
  ].filter(Boolean);
}

export function DayCell({ day, isToday, isInMonth, onSelect }) {
  const styles = useStyles();
  const theme = useTheme();
  const { backgroundColor, textTone, shiftTone } = isInMonth
    ? getDayColors(theme, day)
    : ADJACENT_MONTH_COLORS;
  const isAbsentFromOwnShift = isInMonth && day.isOwnShift && !day.isOnDuty;
  const marks = listMarks(day);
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
      {marks.length > 0 && <Icon {...marks[0]} size="xs" style={[styles.mark, styles.firstMark]} />}
      {marks.length === 2 && (
        <Icon {...marks[1]} size="xs" style={[styles.mark, styles.secondMark]} />
      )}
      {marks.length > 2 && (
        <Text
          variant="labelSmall"
          allowFontScaling={false}
          style={[styles.mark, styles.secondMark]}
        >{`+${marks.length - 1}`}</Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flex: 1,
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
  firstMark: { left: '7%' },
  secondMark: { right: '7%' },
  mark: {
    position: 'absolute',
    bottom: spacing.xs,
    width: MARK_SIZE,
    height: MARK_SIZE,
    lineHeight: MARK_SIZE,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));

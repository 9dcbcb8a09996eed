import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { addCalendarDays, DAYS_PER_WEEK, getDayOfMonth, listDates } from '../../domain/dates';
import { createDay } from '../../domain/days';
import { t } from '../../i18n';
import { describeDay } from '../../i18n/describeDay';
import { formatDate, formatList } from '../../i18n/format';
import { GRID_MAX_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { getDayColors } from '../getDayColors';
import { Text } from '../Text';

function PreviewDay({ day }) {
  const { backgroundColor, textTone, shiftTone } = getDayColors(useTheme(), day);
  return (
    <View
      accessible
      role="img"
      aria-label={describeDay(day)}
      style={[styles.day, { backgroundColor }]}
    >
      <Text variant="bodyTiny" tone={textTone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text variant="titleMedium" tone={textTone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {getDayOfMonth(day.date)}
      </Text>
      <Text variant="numeralSmall" tone={shiftTone}>
        {day.shift}
      </Text>
    </View>
  );
}

/** Shows the seven days from `rotationRefDate`, or a prompt while `rotationRefShift` is null. */
export function RotationPreview({ settings }) {
  const { rotationRefDate, rotationRefShift } = settings;
  if (rotationRefShift === null) {
    return (
      <Card>
        <Text tone="muted">{t('profileFields.previewPrompt')}</Text>
      </Card>
    );
  }
  const dates = listDates(rotationRefDate, addCalendarDays(rotationRefDate, DAYS_PER_WEEK - 1));
  const days = dates.map((date) => createDay({ settings, date }));
  const dutyDates = days
    .filter(({ isOnDuty }) => isOnDuty)
    .map(({ date }) => formatDate(date, 'short'));
  return (
    <Card>
      <Text variant="titleMedium">{t('profileFields.previewTitle')}</Text>
      <Text tone="muted" accessibilityLiveRegion="polite">
        {t('profileFields.previewDuties', { dates: formatList(dutyDates) })}
      </Text>
      <View style={styles.days}>
        {days.map((day) => (
          <PreviewDay key={day.date} day={day} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.cell,
  },
});

import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BadgeList } from '../../components/Badge';
import { Card } from '../../components/Card';
import { getDayColors } from '../../components/getDayColors';
import { Text } from '../../components/Text';
import { getDayOfMonth } from '../../domain/dates';
import { getDutyStatus } from '../../domain/days';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { describeDay } from '../../i18n/describeDay';
import { formatDate } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { radius, spacing } from '../../theme/tokens';
import { listDayBadges } from './dayBadges';

export function DayRow({ day, onSelect }) {
  const styles = useStyles();
  const isToday = useToday() === day.date;
  const theme = useTheme();
  const { backgroundColor, textTone } = getDayColors(theme, day);
  const badges = listDayBadges(day);
  const hasDayDuty = getDutyStatus(day) === 'dayDuty';
  const offShiftTitle = hasDayDuty ? t('entryTypes.dayDuty') : t('calendar.offDuty');
  return (
    <Card
      aria-label={describeDay(day)}
      accessibilityHint={isToday ? t('common.today') : undefined}
      onPress={() => onSelect(day.date)}
      style={[layout.row, styles.row, isToday && styles.today]}
    >
      <View
        style={[
          layout.center,
          styles.date,
          { backgroundColor },
          day.isOwnShift &&
            !day.isOnDuty && { borderWidth: 1.5, borderColor: theme.tones[day.shift].color },
        ]}
      >
        <Text variant="bodyTiny" tone={textTone}>
          {formatDate(day.date, 'weekday')}
        </Text>
        <Text variant="titleLarge" tone={textTone} isTabular>
          {getDayOfMonth(day.date)}
        </Text>
      </View>
      <View style={styles.details}>
        <View style={layout.spreadRow}>
          {day.isOnDuty ? (
            <Text variant="titleSmall" style={layout.shrink}>
              {t('calendar.onDuty')}
            </Text>
          ) : (
            <Text tone="muted">{offShiftTitle}</Text>
          )}
          <Text variant="labelMedium" tone={day.shift}>
            {t('common.shift', { shift: day.shift })}
          </Text>
        </View>
        {badges.length > 0 && <BadgeList badges={badges} />}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.onSurface },
  date: { minWidth: 46, minHeight: 44, borderRadius: radius.cell },
  details: { flex: 1, gap: spacing.xs },
}));

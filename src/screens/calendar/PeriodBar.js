import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMonthKey, getMonthStart, listWeekDates } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDateRange, formatMonth } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { MonthJumpSheet } from './MonthJumpSheet';

/** The title and paging controls of the visible `period`, "month" or "week". */
export function PeriodBar({ period, visibleDate, onPage, onJump, onToday }) {
  const { firstWeekday } = useServices();
  const today = useToday();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const monthKey = getMonthKey(visibleDate);
  const weekDates = listWeekDates(visibleDate, firstWeekday);
  const title =
    period === 'week'
      ? formatDateRange(weekDates[0], weekDates.at(-1), today)
      : formatMonth(monthKey);

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={title}
        accessibilityHint={t('calendar.jumpTitle')}
        onPress={() => setIsJumpSheetOpen(true)}
        style={styles.title}
      >
        <Text
          variant="titleLarge"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={layout.shrink}
        >
          {title}
        </Text>
        <Icon name="menu-down" size="lg" />
      </Touchable>
      <Touchable onPress={onToday} style={[layout.center, styles.today]}>
        <Text variant="labelLarge" tone="primary" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {t('common.today')}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${period}`)}
        onPress={() => onPage(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${period}`)}
        onPress={() => onPage(1)}
      />
      {isJumpSheetOpen && (
        <MonthJumpSheet
          selectedMonthKey={monthKey}
          onSelect={(selectedMonthKey) => onJump(getMonthStart(selectedMonthKey))}
          onClose={() => setIsJumpSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  today: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});

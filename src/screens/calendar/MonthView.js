import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { getMonthKey, listMonthWeeks } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { GRID_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { DayCell } from './DayCell';
import { TotalBadges } from './TotalBadges';

export const MonthView = memo(function MonthGrid({ visibleDate, getDay, onSelectDate }) {
  const { firstWeekday } = useServices();
  const today = useToday();
  const monthKey = getMonthKey(visibleDate);
  const weeks = listMonthWeeks(monthKey, firstWeekday).map((dates) => dates.map(getDay));
  const isInMonth = ({ date }) => getMonthKey(date) === monthKey;

  // Rows and cells are keyed by index, so paging updates their native views instead of replacing them.
  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {weeks[0].map(({ date }, columnIndex) => (
            <Text
              key={columnIndex}
              variant="bodySmall"
              tone="muted"
              isCentered
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={layout.fill}
            >
              {formatDate(date, 'weekday')}
            </Text>
          ))}
        </View>
        {weeks.map((days, rowIndex) => (
          <View key={rowIndex} style={styles.week}>
            {days.map((day, columnIndex) => (
              <DayCell
                key={columnIndex}
                day={day}
                isToday={day.date === today}
                isInMonth={isInMonth(day)}
                onSelect={onSelectDate}
              />
            ))}
          </View>
        ))}
      </View>
      <TotalBadges days={weeks.flat().filter(isInMonth)} />
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.xs, marginHorizontal: -spacing.xs, marginBottom: spacing.md },
  weekdays: { flexDirection: 'row', gap: spacing.xs },
  week: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
});

import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { addCalendarDays, addCalendarMonths, DAYS_PER_WEEK } from '../../domain/dates';
import { createDayLookup } from '../../domain/days';
import { getHalfYearKey } from '../../domain/halfYears';
import { useStoreState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AgendaView } from './AgendaView';
import { DaySheet } from './DaySheet';
import { DutyCard } from './DutyCard';
import { ScheduleMenu } from './files/ScheduleMenu';
import { MonthView } from './MonthView';
import { PeriodBar } from './PeriodBar';
import { SwipePager } from './SwipePager';
import { WeekView } from './WeekView';

const VIEWS = { month: MonthView, week: WeekView, list: AgendaView };
const VIEW_OPTIONS = Object.keys(VIEWS).map((value) => ({
  value,
  label: t(`calendar.views.${value}`),
}));

export function CalendarScreen({ navigation }) {
  const today = useToday();
  const settings = useStoreState('settings');
  const schedule = useStoreState('schedule');
  const getDay = useMemo(() => createDayLookup({ settings, ...schedule }), [settings, schedule]);
  const [viewName, setViewName] = useState('month');
  // Null until the user pages, so that the calendar follows `today` across midnight.
  const [pagedDate, setPagedDate] = useState(null);
  const [selectedDate, setSelectedDate] = useState(null);
  const visibleDate = pagedDate ?? today;
  const period = viewName === 'week' ? 'week' : 'month';
  const CalendarView = VIEWS[viewName];

  function handlePage(pageOffset) {
    setPagedDate(
      period === 'week'
        ? addCalendarDays(visibleDate, pageOffset * DAYS_PER_WEEK)
        : addCalendarMonths(visibleDate, pageOffset),
    );
  }

  function openSummary(date) {
    navigation.navigate('HoursSummary', { halfYearKey: getHalfYearKey(date) });
  }

  return (
    <Screen>
      <Header title={t('tabs.calendar')}>
        <Button
          mode="contained-tonal"
          icon="chart-box-outline"
          isCompact
          label={t('calendar.halfYear')}
          onPress={() => openSummary(visibleDate)}
        />
        <ScheduleMenu />
      </Header>
      <ScrollView contentContainerStyle={[layout.screenContent, styles.content]}>
        <DutyCard getDay={getDay} onPress={() => openSummary(today)} />
        <SegmentedControl
          label={t('calendar.view')}
          options={VIEW_OPTIONS}
          value={viewName}
          onChange={setViewName}
        />
        <PeriodBar
          period={period}
          visibleDate={visibleDate}
          onPage={handlePage}
          onJump={setPagedDate}
          onToday={() => setPagedDate(null)}
        />
        <SwipePager onPage={handlePage}>
          <CalendarView visibleDate={visibleDate} getDay={getDay} onSelectDate={setSelectedDate} />
        </SwipePager>
      </ScrollView>
      {selectedDate && (
        <DaySheet day={getDay(selectedDate)} onClose={() => setSelectedDate(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: spacing.md },
});

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { HoursSummaryScreen } from '../screens/hours/HoursSummaryScreen';

export const INITIAL_TAB_NAME = 'calendar';

/** The tabs in display order. The first of each tab's `screens` is the root of its stack. */
export const TABS = [
  {
    name: 'calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    screens: { Calendar: CalendarScreen, HoursSummary: HoursSummaryScreen },
  },
];

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { EquipmentListScreen } from '../screens/equipment/EquipmentListScreen';
import { ItemFormScreen } from '../screens/equipment/ItemFormScreen';
import { HoursSummaryScreen } from '../screens/hours/HoursSummaryScreen';
import { ProfileFormScreen } from '../screens/profile/ProfileFormScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { QualificationFormScreen } from '../screens/profile/QualificationFormScreen';
import { QuestionFormScreen } from '../screens/quiz/bank/QuestionFormScreen';
import { QuizScreen } from '../screens/quiz/session/QuizScreen';
import { QuizSetupScreen } from '../screens/quiz/session/QuizSetupScreen';
import { TestsScreen } from '../screens/quiz/TestsScreen';
import { DefaultNormScreen } from '../screens/settings/DefaultNormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VehicleDetailScreen } from '../screens/vehicles/detail/VehicleDetailScreen';
import { VehicleListScreen } from '../screens/vehicles/list/VehicleListScreen';
import { LogFormScreen } from '../screens/vehicles/logForm/LogFormScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';

export const INITIAL_TAB_NAME = 'calendar';

/**
 * The tabs in display order. The first of each tab's `screens` is the root of its stack. A screen
 * is given as a getter, so that its module is not evaluated before its first visit.
 */
export const TABS = [
  {
    name: 'tests',
    icon: 'clipboard-check-outline',
    activeIcon: 'clipboard-check',
    screens: { Tests: () => TestsScreen },
  },
  {
    name: 'calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
    screens: { Calendar: () => CalendarScreen, HoursSummary: () => HoursSummaryScreen },
  },
  {
    name: 'profile',
    icon: 'account-outline',
    activeIcon: 'account',
    screens: { Profile: () => ProfileScreen, Settings: () => SettingsScreen },
  },
  {
    name: 'vehicles',
    icon: 'truck-outline',
    activeIcon: 'truck',
    screens: { VehicleList: () => VehicleListScreen, VehicleDetail: () => VehicleDetailScreen },
  },
  {
    name: 'equipment',
    icon: 'toolbox-outline',
    activeIcon: 'toolbox',
    screens: { EquipmentList: () => EquipmentListScreen },
  },
  { name: 'chat', icon: 'forum-outline', activeIcon: 'forum', screens: { Chat: () => ChatScreen } },
];

/** Screens that cover the tab bar and can be opened from any tab. */
export const FULL_SCREENS = {
  VehicleForm: () => VehicleFormScreen,
  LogForm: () => LogFormScreen,
  ItemForm: () => ItemFormScreen,
  ProfileForm: () => ProfileFormScreen,
  QualificationForm: () => QualificationFormScreen,
  DefaultNorm: () => DefaultNormScreen,
  QuestionForm: () => QuestionFormScreen,
  QuizSetup: () => QuizSetupScreen,
  Quiz: () => QuizScreen,
};

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';

import { layout } from '../theme/layout';
import { FULL_SCREENS, INITIAL_TAB_NAME, TABS } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const TAB_OPTIONS = { headerShown: false };
const STACK_OPTIONS = { headerShown: false, cardStyle: layout.fill };

function renderStackScreens(screens) {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

function TabStack({ route }) {
  const { screens } = TABS.find(({ name }) => name === route.name);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderStackScreens(screens)}</Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName={INITIAL_TAB_NAME}
      backBehavior="initialRoute"
      screenOptions={TAB_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderStackScreens(FULL_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

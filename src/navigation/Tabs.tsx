import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useAppState } from '../hooks/useAppStore';
import { useIsOpenTab } from '../hooks/useIsOpenTab';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { openedReminder } from '../store/state';
import { ThemeContext, useTheme } from '../theme/useTheme';
import type { StackRoutes, TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = ({ state, navigation }: BottomTabBarProps) => (
  <TabBar openTab={state.routeNames[state.index]} navigation={navigation} />
);

/** A closed tab takes up a new theme when it opens, so trying colours redraws Settings alone. */
function TabTheme({ children }: PropsWithChildren) {
  const theme = useTheme();
  const [shown, setShown] = useState(theme);
  if (useIsOpenTab() && shown !== theme) setShown(theme);
  return <ThemeContext value={shown}>{children}</ThemeContext>;
}

const tabLayout = ({ children }: PropsWithChildren) => <TabTheme>{children}</TabTheme>;

export function Tabs({ navigation }: NativeStackScreenProps<StackRoutes, 'Tabs'>) {
  const opened = useAppState(openedReminder);

  useEffect(() => {
    if (opened) navigation.popTo('Tabs', { screen: 'Calendar' });
  }, [navigation, opened]);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={tabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Summary" getComponent={() => SummaryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useAppState, useServices } from '../hooks/useAppStore';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AllowanceSheet } from '../screens/allowances/AllowanceSheet';
import { AllowancesScreen } from '../screens/allowances/AllowancesScreen';
import { DaySheet } from '../screens/day/DaySheet';
import { DaysScreen } from '../screens/days/DaysScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HolidaysScreen } from '../screens/holidays/HolidaysScreen';
import { OwnHolidaySheet } from '../screens/holidays/OwnHolidaySheet';
import { ImportDetailsScreen } from '../screens/import/ImportDetailsScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ReportSheet } from '../screens/report/ReportSheet';
import { TargetScreen } from '../screens/target/TargetScreen';
import { UsualWeekSheet } from '../screens/usualWeek/UsualWeekSheet';
import { YearScreen } from '../screens/year/YearScreen';
import { areSettingsKnown } from '../storage/snapshot';
import { ReduceMotionContext } from '../theme/useMotion';
import { useTheme } from '../theme/useTheme';
import type { StackRoutes } from '../types/routes';
import { ScreenLayer } from './ScreenLayer';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const baseLayer = ({ children }: PropsWithChildren) => (
  <ScreenLayer modal={false}>{children}</ScreenLayer>
);
const modalLayer = ({ children }: PropsWithChildren) => <ScreenLayer modal>{children}</ScreenLayer>;

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
}

/** With Metro's inline requires, `getComponent` leaves a screen's code unloaded until it opens. */
export function RootNavigator() {
  const { device } = useServices();
  const theme = useNavigationTheme();
  const reduceMotion = useContext(ReduceMotionContext);
  const isNewUser = useAppState(
    (state) => areSettingsKnown(state) && !state.settings.onboardingDone,
  );

  return (
    <NavigationContainer
      theme={theme}
      onReady={device.hideSplash}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'default',
          ...(Platform.OS === 'ios' && { statusBarStyle: theme.dark ? 'light' : 'dark' }),
        }}
      >
        <Stack.Group screenLayout={baseLayer}>
          {isNewUser ? (
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          ) : (
            <Stack.Screen name="Tabs" component={Tabs} />
          )}
        </Stack.Group>
        <Stack.Group
          screenLayout={modalLayer}
          screenOptions={{
            presentation: 'transparentModal',
            animation: reduceMotion ? 'none' : 'fade',
          }}
        >
          <Stack.Screen name="Day" getComponent={() => DaySheet} />
          <Stack.Screen name="OwnHoliday" getComponent={() => OwnHolidaySheet} />
          <Stack.Screen name="Allowance" getComponent={() => AllowanceSheet} />
          <Stack.Screen name="Report" getComponent={() => ReportSheet} />
          <Stack.Screen name="UsualWeek" getComponent={() => UsualWeekSheet} />
        </Stack.Group>
        <Stack.Group screenLayout={modalLayer} screenOptions={{ presentation: 'fullScreenModal' }}>
          <Stack.Screen name="Year" getComponent={() => YearScreen} />
          <Stack.Screen name="Target" getComponent={() => TargetScreen} />
          <Stack.Screen name="Holidays" getComponent={() => HolidaysScreen} />
          <Stack.Screen name="Days" getComponent={() => DaysScreen} />
          <Stack.Screen name="Allowances" getComponent={() => AllowancesScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="ImportDetails" getComponent={() => ImportDetailsScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

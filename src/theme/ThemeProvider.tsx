import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, useColorScheme } from 'react-native';
import type { Settings } from '../types/model';
import type { Device } from '../types/services';
import { buildTheme } from './buildTheme';
import { ReduceMotionContext } from './useMotion';
import { ThemeContext } from './useTheme';

function useReduceMotion() {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => changes.remove();
  }, []);
  return reduceMotion;
}

interface Props extends PropsWithChildren<Pick<Settings, 'accent' | 'statusColors'>> {
  mode: Settings['themeMode'];
  device: Device;
}

/** Turns the settings into the theme, for the app and the system's own parts. */
export function ThemeProvider({ mode, accent, statusColors, device, children }: Props) {
  const systemScheme = useColorScheme();
  const reduceMotion = useReduceMotion();
  const dark = (mode === 'system' ? systemScheme : mode) === 'dark';

  const theme = useMemo(() => buildTheme(dark, accent, statusColors), [dark, accent, statusColors]);

  useLayoutEffect(() => device.applyTheme(mode, theme.colors.page), [device, mode, theme]);

  return (
    <ThemeContext value={theme}>
      <ReduceMotionContext value={reduceMotion}>
        {/* On iOS the navigator sets it. */}
        {Platform.OS === 'android' && <StatusBar style={dark ? 'light' : 'dark'} />}
        <NavigationBar style={dark ? 'light' : 'dark'} />
        {children}
      </ReduceMotionContext>
    </ThemeContext>
  );
}

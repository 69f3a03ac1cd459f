import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { buildTheme } from '../core/theme';
import { useServices, useSetting } from '../hooks/useAppStore';
import { ReduceMotionContext } from '../hooks/useMotion';
import { ThemeContext } from '../hooks/useTheme';
import { PAPER_SETTINGS, toPaperTheme } from './paperTheme';

function useReduceMotion() {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => changes.remove();
  }, []);
  return reduceMotion;
}

/** Turns the settings into the theme, for the app, Paper and the system's own parts. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const mode = useSetting('themeMode');
  const accent = useSetting('accent');
  const statusColors = useSetting('statusColors');
  const systemScheme = useColorScheme();
  const reduceMotion = useReduceMotion();
  const dark = (mode === 'system' ? systemScheme : mode) === 'dark';

  const theme = useMemo(() => buildTheme(dark, accent, statusColors), [dark, accent, statusColors]);
  const paperTheme = useMemo(() => toPaperTheme(theme, reduceMotion), [theme, reduceMotion]);

  useLayoutEffect(() => device.applyTheme(mode, theme.colors.page), [device, mode, theme]);

  return (
    <ThemeContext value={theme}>
      <ReduceMotionContext value={reduceMotion}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {/* PaperProvider resets a custom theme's animation scale; this puts it back. */}
          <PaperThemeProvider theme={paperTheme}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <NavigationBar style={dark ? 'light' : 'dark'} />
            {children}
          </PaperThemeProvider>
        </PaperProvider>
      </ReduceMotionContext>
    </ThemeContext>
  );
}

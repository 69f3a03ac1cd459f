import { useContext, useMemo } from 'react';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './types';
import { ReduceMotionContext } from './useMotion';
import { useTheme } from './useTheme';

/** Replaces every colour that the Paper components in use read. */
const toPaperTheme = ({ dark, colors, hues }: Theme, reduceMotion: boolean): MD3Theme => ({
  ...DefaultTheme,
  dark,
  animation: { scale: reduceMotion ? 0 : 1 },
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: hues.accent.onFill,
    secondaryContainer: colors.well,
    onSecondaryContainer: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.well,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.muted,
    inverseSurface: colors.inverse,
    inverseOnSurface: colors.onInverse,
    inversePrimary: colors.inverseAccent,
    outline: colors.line,
    backdrop: colors.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level3: colors.card },
  },
});

/** Each Paper component is handed this. A provider at the root would load Paper before the first paint. */
export function usePaperTheme() {
  const theme = useTheme();
  const reduceMotion = useContext(ReduceMotionContext);
  return useMemo(() => toPaperTheme(theme, reduceMotion), [theme, reduceMotion]);
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from './types';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('The app must be rendered inside ThemeContext');
  return theme;
}

/** Makes a hook for styles that depend on the theme. All its callers share one sheet a theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}

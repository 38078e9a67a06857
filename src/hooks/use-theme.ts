import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Colors, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Like `StyleSheet.create` for styles with colours. Returns a hook for the current theme's set. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    'use no memo';
    return stylesByScheme[useTheme().scheme];
  };
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './tokens';

/** Provided at the root. A screen that is always dark provides `THEMES.dark` again. */
export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

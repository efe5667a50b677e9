import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Script } from './fonts';
import { palettes, type Palette } from './tokens';

export * from './tokens';

export interface Theme {
  colors: Palette;
  isNight: boolean;
  script: Script;
  /** Large text needs controls stacked that otherwise stand side by side. */
  isLargeText: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.day,
  isNight: false,
  script: 'latin',
  isLargeText: false,
});

export const useTheme = (): Theme => useContext(ThemeContext);

/** A hook for styles that depend on the theme. Each theme's are built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const built = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '../device/DeviceComponents';
import { COLORS, type Colors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}

/** Creates one StyleSheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  getStyles: (colors: Colors) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles(): T {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

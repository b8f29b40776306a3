import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

export const { spacing, radius, size, categoryColors } = tokens;

export type ColorScheme = keyof typeof tokens.colors;
export type Colors = typeof tokens.colors.light;
export type ColorName = keyof Colors;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return tokens.colors[useContext(ColorSchemeContext)];
}

/** Builds a style sheet once per color scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(tokens.colors.light)),
    dark: StyleSheet.create(buildStyles(tokens.colors.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}

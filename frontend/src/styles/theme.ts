import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

export const { spacing, radius, size } = tokens;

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

/** Colors that are the same in both schemes: the brand's backdrop, paper and QR codes. */
export const fixedColors = tokens.fixedColors;
export const ANIMATION_DURATION_MS = 200;

export function getCategoryColor(categoryIndex: number): string {
  const { categoryColors } = tokens;
  return categoryColors[categoryIndex % categoryColors.length] ?? fixedColors.brandNavy;
}

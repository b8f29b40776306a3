import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

export const { spacing, radius, size } = tokens;

export type ColorScheme = keyof typeof tokens.colors;
type Colors = typeof tokens.colors.light;
export type ColorName = keyof Colors;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return tokens.colors[useContext(ColorSchemeContext)];
}

/** Returns a hook for the current color scheme's style sheet, which it builds on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(tokens.colors[scheme])));
  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}

/** Colors that are the same in both schemes: the brand's backdrop, paper and QR codes. */
export const fixedColors = tokens.fixedColors;
export const ANIMATION_DURATION_MS = 200;

export function getCategoryColor(categoryIndex: number): string {
  const { categoryColors } = tokens;
  return categoryColors[categoryIndex % categoryColors.length] ?? fixedColors.brandNavy;
}

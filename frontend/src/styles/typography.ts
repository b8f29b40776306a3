import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';
import tokens from './tokens.json';

/** Keyed by family and weight: Android does not select a bundled font file by fontWeight. */
export const FONT_ASSETS = {
  Fraunces600: Fraunces_600SemiBold,
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

export type TextPreset = keyof typeof tokens.typography;

export const TEXT_STYLES_BY_PRESET = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tokens.typography).map(([preset, { family, weight, size, lineHeight }]) => [
      preset,
      { fontFamily: `${family}${weight}`, fontSize: size, lineHeight },
    ]),
  ),
);

/** Has no lineHeight, which misaligns the text of a single-line input on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = {
  ...TEXT_STYLES_BY_PRESET.body,
  lineHeight: undefined,
  flex: 1,
  minWidth: 0,
  padding: 0,
  // The enclosing frame shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
};

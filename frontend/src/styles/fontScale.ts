import { useWindowDimensions } from 'react-native';

export const MAX_REGULAR_FONT_SCALE = 1.1;

/** For text in a frame of fixed size: it shrinks to one line, and barely grows with the font scale. */
export const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_REGULAR_FONT_SCALE,
};

/** Both platforms limit the font scale in their own navigation bars too. */
export const MAX_HEADER_FONT_SCALE = 1.15;

/** Returns whether the system's font scale needs a layout with fewer elements in a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

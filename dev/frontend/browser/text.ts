import { Dimensions } from 'react-native';

declare global {
  /** Sets the `fontScale` that the app reads. The screenshots scale the text to match. */
  var setDevFontScale: (fontScale: number) => void;
}

/** Adds two behaviors that react-native-web lacks: a font scale, and inputs that grow. */
export function emulateNativeText(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);

  let currentFontScale = 1;
  // This listener precedes those of the app, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
  globalThis.setDevFontScale = (fontScale) => {
    currentFontScale = fontScale;
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}

export const LOGO_WIDTH_SVG_UNITS = 100;
export const LOGO_HEIGHT_SVG_UNITS = 72;

/** assets/logo.svg as one path, to be filled with the even-odd rule. */
export const LOGO_PATH = [
  'M44 7a6 6 0 1 0 12 0a6 6 0 1 0-12 0z',
  'M10 56a40 40 0 0 1 80 0z',
  'M20 48a2.4 2.4 0 0 0 4.6 1.3 26.5 26.5 0 0 1 15-17.6 2.4 2.4 0 0 0-1.9-4.4A31.3 31.3 0 0 0 20 48z',
  'M6 62h88a4 4 0 0 1 0 8H6a4 4 0 0 1 0-8z',
].join('');

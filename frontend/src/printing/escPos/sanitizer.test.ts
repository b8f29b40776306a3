import { sanitizeText } from './sanitizer';

it.each([
  ['keeps Latin-1 letters', 'Açaí, piñón, süß', 'Açaí, piñón, süß'],
  ['composes a decomposed accent', 'cre\u0300me', 'crème'],
  ['transliterates other Latin letters', 'bœuf, phở, żurek', 'boeuf, pho, zurek'],
  ['transliterates Cyrillic', 'Борщ', 'Borshch'],
  ['transliterates Chinese', '饺子', 'JiaoZi'],
  ['names an emoji', '🥜', ':peanuts:'],
  ['replaces the characters that Intl puts in amounts', '1\u202f200,00\u00a0€', '1 200,00 EUR'],
  ['replaces a typographic apostrophe', 'l’ail', "l'ail"],
  ['replaces the Latin-1 signs that encode to control bytes', '§¶', 'SP'],
  ['replaces control characters with one space', 'no\r\n\x1bsalt', 'no salt'],
])('%s', (_description, text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});

it('prints no question mark for a letter without a transliteration', () => {
  expect(sanitizeText('\u{102b1}')).toBe('*');
});

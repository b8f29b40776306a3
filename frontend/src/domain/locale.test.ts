import { selectLocale } from './locale';

const SWISS_GERMAN = { languageCode: 'de', regionCode: 'CH' };
const SWISS_FRENCH = { languageCode: 'fr', regionCode: 'CH' };

it("selects the phone's first supported language", () => {
  expect(selectLocale('system', [SWISS_GERMAN, SWISS_FRENCH]).languageTag).toBe('fr-CH');
});

it('falls back to English', () => {
  expect(selectLocale('system', [SWISS_GERMAN]).language).toBe('en');
});

it("prefers the setting to the phone's language", () => {
  expect(selectLocale('es', [SWISS_FRENCH]).language).toBe('es');
});

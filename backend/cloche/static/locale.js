const LANGUAGES = ['en', 'es', 'fr', 'pt', 'de', 'it', 'nl', 'ja', 'zh', 'ar'];

export const language =
  navigator.languages
    .map((languageTag) => languageTag.replace(/-.*/, ''))
    .find((candidate) => LANGUAGES.includes(candidate)) ?? 'en';

export const direction = language === 'ar' ? 'rtl' : 'ltr';

/** @type {import('./locales/en.js').Messages} */
export const messages = (await import(`./locales/${language}.js`)).messages;

const relativeTimeFormat = new Intl.RelativeTimeFormat(language);

/** @type {(offsetSeconds: number) => string} */
export function formatRelativeTime(offsetSeconds) {
  return Math.abs(offsetSeconds) <= 60
    ? relativeTimeFormat.format(offsetSeconds, 'second')
    : relativeTimeFormat.format(Math.trunc(offsetSeconds / 60), 'minute');
}

import { LANGUAGES, type Language } from '../i18n';

/** Each name is in its own language, so that its speakers find it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

export interface AppLocale {
  language: Language;
  /** The language with the phone's region, which decides the format of amounts and times. */
  languageTag: string;
}

interface PhoneLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** `phoneLocales` is in the order of the user's preference. */
export function selectLocale(setting: Language | 'system', phoneLocales: PhoneLocale[]): AppLocale {
  const [systemLanguage = 'en'] = phoneLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const language = setting === 'system' ? systemLanguage : setting;
  const regionCode = phoneLocales[0]?.regionCode;
  return { language, languageTag: regionCode ? `${language}-${regionCode}` : language };
}

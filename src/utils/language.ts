export const LANGUAGES = ['fr', 'en', 'es', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, as shown in a language picker. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  fr: 'Français',
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the supported language of a BCP 47 tag such as `pt-PT`, or English. */
export function parseLanguageTag(languageTag: string): Language {
  const [languageCode] = languageTag.split('-');
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

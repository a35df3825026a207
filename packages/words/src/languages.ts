export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each under its own name, which is how someone who cannot read the screen finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

/** The language of a locale such as `de-CH`, if we speak it. */
export function languageOf(locale: string): Language | undefined {
  const [wanted] = locale.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === wanted);
}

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

/**
 * The locale for someone who prefers `locales`, best first, and may have chosen a language. It keeps only language and
 * region, so an English speaker in Switzerland gets `en-CH`.
 */
export function chooseLocale(locales: string[], chosen: Language | null = null): string {
  const best = locales.find(languageOf) ?? locales[0] ?? 'en';
  const language = chosen ?? languageOf(best) ?? 'en';
  const region = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|419)\b/i.exec(best)?.[1];
  return region ? `${language}-${region.toUpperCase()}` : language;
}

/** What an account reads in: the language chosen in Settings, else that of the device that it last used. */
export function localeOf({
  language,
  deviceLocale,
}: {
  language: Language | null;
  deviceLocale: string;
}): string {
  return chooseLocale([deviceLocale], language);
}

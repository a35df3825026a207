import { currentReader, type Language, LANGUAGES } from '@convoy/words';

const NAMES = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Regions that Unicode names but that are groupings or test values. */
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

/** A code that has no name is its own. */
export function countryName(code: string, language: Language = currentReader().language): string {
  return NAMES.get(language)?.of(code) ?? code;
}

export const COUNTRY_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  (code) =>
    countryName(code, 'en') !== code &&
    // A retired code, such as DD, is canonicalised to its successor.
    new Intl.Locale(`en-${code}`).region === code &&
    !NOT_COUNTRIES.includes(code),
);

const CODES_BY_ENGLISH_NAME = new Map(COUNTRY_CODES.map((code) => [countryName(code, 'en'), code]));

/** The index of the world's towns serves every reader, so its areas end with their country in English. */
export function withReadersCountryName(area: string): string {
  const parts = area.split(', ');
  const code = CODES_BY_ENGLISH_NAME.get(parts.at(-1) ?? '');
  return code ? parts.with(-1, countryName(code)).join(', ') : area;
}

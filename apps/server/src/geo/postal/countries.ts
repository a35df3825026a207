const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** Regions that Unicode names but that are groupings or test values. */
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

export const COUNTRY_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  // A retired code, such as DD, is canonicalised to its successor.
  (code) => names.of(code) && new Intl.Locale(`en-${code}`).region === code && !NOT_COUNTRIES.includes(code),
);

export function countryName(code: string): string {
  return names.of(code) ?? code;
}

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };

/** A short form, then what it stands for. Each finds the other. */
const SHORT_FORMS =
  `st street saint sant sankt, ste sainte, sta santa, rd road, dr drive, ln lane, ct court, hwy highway,
  ave avenue, av avenue avinguda avenida, avda avinguda avenida, blvd boulevard, bd boulevard, pkwy parkway, sq square,
  pl place placa plaza, rte route, ctra carretera, c carrer calle, str strasse, mt mount mont, ft fort, n north, s south,
  e east, w west, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth, 7th seventh, 8th eighth, 9th ninth`
    .split(',')
    .map((group) => group.trim().split(' '));

/** No index holds postal codes. One that is only digits is told from a house number by the comma or state before it. */
const POSTAL_CODE =
  /(?<=,\s*|\b[A-Z]{2} )\d{5}(-\d{4})?\b|(?<=,\s*)\d{4}(?= \p{L})|\bAD\d{3}\b|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]\b/giu;
const JOINING_WORDS = ['near', 'nearby', 'me', 'in', 'the'];

export function searchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}·]/gu, '')
    .toLowerCase()
    .replace(/[ßøæœłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** A road's number is a word of its own, however it is written: CG2, CG-2 or CG 2. */
export function wordsOf(text: string): string[] {
  return searchKey(text).match(/\d[^ ]*|[^ \d]+/g) ?? [];
}

export interface TypedWord {
  text: string;
  /** Other ways to write it. */
  forms: string[];
  isNumber: boolean;
  /** It only says where, so a place is still found if it fits nothing. */
  isOptional: boolean;
}

export function typedWordsOf(query: string): TypedWord[] {
  const parts = query.replace(POSTAL_CODE, '').split(',').map(wordsOf);
  const namePart = parts.findIndex((words) => words.some((word) => !/^\d/.test(word)));
  return parts.flatMap((words, part) =>
    words.map((text) => ({
      text,
      forms: SHORT_FORMS.flatMap(([short = '', ...full]) =>
        text === short ? full : full.includes(text) ? [short] : [],
      ),
      isNumber: /^\d+[a-z]?$/.test(text),
      isOptional: (namePart >= 0 && part > namePart) || JOINING_WORDS.includes(text),
    })),
  );
}

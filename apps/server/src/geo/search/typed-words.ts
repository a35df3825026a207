import { wordsOf } from '../atlas/words';

const MAX_WORDS = 16;
const MAX_WORD_LETTERS = 40;

/** A short form, then what it stands for. Each finds the other. */
const SHORT_FORMS =
  `st street saint sant sankt, ste sainte, sta santa, rd road, dr drive, ln lane, ct court, hwy highway,
  ave avenue, av avenue avinguda avenida, avda avinguda avenida, blvd boulevard, bd boulevard, pkwy parkway, sq square,
  pl place placa plaza platz, rte route, ctra carretera, c carrer calle, str strasse straat, mt mount mont, ft fort,
  n north, s south, e east, w west, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth, 7th seventh,
  8th eighth, 9th ninth`
    .split(',')
    .map((group) => group.trim().split(' '));

/** In an address. One that is only digits is told from a house number by the comma, state or house number before it. */
const POSTAL_CODE =
  /(?<=,\s*|\b[A-Z]{2} |\d[a-z]? )\d{5}(-\d{4})?\b|(?<=,\s*|\d[a-z]? )\d{4}(?= \p{L})|\bAD\d{3}\b|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]\b/giu;
const JOINING_WORDS = ['near', 'nearby', 'me', 'in', 'the', 'bei', 'pres', 'cerca'];

export interface TypedWord {
  text: string;
  /** Other ways to write it. */
  forms: string[];
  isNumber: boolean;
  isJoining: boolean;
  /** It only says where, so a place is still found if it fits nothing. */
  isOptional: boolean;
}

export function typedWordsOf(query: string): TypedWord[] {
  const parts = (query.replace(POSTAL_CODE, '').trim() || query).split(',').map(wordsOf);
  const namePart = parts.findIndex((words) => words.some((word) => !/^\d/.test(word)));
  const typed = parts.flatMap((words, part) =>
    words.map((text) => ({
      text: [...text].slice(0, MAX_WORD_LETTERS).join(''),
      forms: SHORT_FORMS.flatMap(([short = '', ...full]) =>
        text === short ? full : full.includes(text) ? [short] : [],
      ),
      isNumber: /^\d+[a-z]?$/.test(text),
      isJoining: JOINING_WORDS.includes(text),
      isOptional: (namePart >= 0 && part > namePart) || JOINING_WORDS.includes(text),
    })),
  );
  return typed.slice(0, MAX_WORDS);
}

import type { Place } from '@convoy/contract';
import { areaToken, kindToken, LONGEST_INDEXED_START } from '../atlas/place-rows';
import type { PlaceStore } from '../atlas/place-store';
import type { TypedWord } from './typed-words';
import { correctionsOf, SHORTEST_WITH_TYPO } from './typos';

const MAX_SPELLED_OUT = 30;

interface Term {
  text: string;
  isStart: boolean;
}

const wholeTerm = (text: string): Term => ({ text, isStart: false });

/** Words hold only letters and digits, so quoting them is enough to keep them text. */
function anyOf(terms: Term[], tokenOf = (text: string) => text): string {
  return `(${terms.map(({ text, isStart }) => `"${tokenOf(text)}"${isStart ? '*' : ''}`).join(' OR ')})`;
}

function allOf(clauses: string[], kind?: Place['kind']): string {
  return [...clauses, ...(kind ? [`"${kindToken(kind)}"`] : [])].join(' AND ');
}

/** Turns typed words into queries of one atlas's full-text index. */
export class Expressions {
  private readonly known = new Map<string, Term[]>();

  constructor(private readonly store: PlaceStore) {}

  /** Each starts a word of the name or of where it is, and one at least is of the name. */
  starting(words: TypedWord[], allowsTypo: boolean, kind?: Place['kind']): string {
    const terms = words.map((word) => this.termsOf(word, allowsTypo));
    const eachWord =
      terms.length > 1 ? terms.map((each) => `(${anyOf(each)} OR ${anyOf(each, areaToken)})`) : [];
    return allOf([...eachWord, anyOf(terms.flat())], kind);
  }

  /** Each is a whole word of the name. */
  naming(words: TypedWord[], kind?: Place['kind']): string {
    const clauses = words.map(({ text, forms }) => anyOf([text, ...forms].map(wholeTerm)));
    return allOf(clauses, kind);
  }

  private termsOf({ text, forms, isNumber }: TypedWord, allowsTypo: boolean): Term[] {
    if (isNumber) return [wholeTerm(text)];
    const key = `${text} ${allowsTypo}`;
    const terms =
      this.known.get(key) ?? this.startsOf(text, allowsTypo).flatMap((start) => this.spelledOut(start));
    this.known.set(key, terms);
    return [...(terms.length > 0 ? terms : [wholeTerm(text)]), ...forms.map(wholeTerm)];
  }

  private startsOf(text: string, allowsTypo: boolean): string[] {
    if (!allowsTypo || text.length < SHORTEST_WITH_TYPO) return [text];
    const starts = this.store.knownStarts(correctionsOf(text));
    return starts.filter((start) => !starts.some((other) => other !== start && start.startsWith(other)));
  }

  /** A start that is too long for the index has few endings, and whole words are quick to find. */
  private spelledOut(start: string): Term[] {
    const isIndexed = areaToken(start).length <= LONGEST_INDEXED_START;
    const words = isIndexed ? null : this.store.wordsStarting(start, MAX_SPELLED_OUT);
    return words && words.length < MAX_SPELLED_OUT ? words.map(wholeTerm) : [{ text: start, isStart: true }];
  }
}

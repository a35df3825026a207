import type { Place } from '@convoy/contract';
import { type TypedWord, wordsOf } from './words';

export interface IndexedPlace extends Omit<Place, 'distanceM'> {
  /** Other names that find it. */
  aliases: string;
  /** About the number of digits in a town's population. */
  weight: number;
}

export interface Hit {
  place: IndexedPlace;
  /** How well the words fit, before weight and distance. */
  fit: number;
}

const FIT = {
  word: 1,
  prefix: 0.5,
  typo: -2,
  area: -0.5,
  around: -2.5,
  unused: -2,
  wholeName: 2,
  perExtraWord: -0.3,
};
const SHORTEST_WITH_TYPO = 4;
export const KIND_WORDS: Partial<Record<Place['kind'], string[]>> = {
  fuel: ['fuel', 'petrol', 'gas', 'diesel', 'station'],
  cafe: ['cafe', 'coffee', 'shop'],
};

/** Whether `word` starts with `typed`, given one letter that is wrong, missing, extra or swapped with the next. */
function startsWithOneTypo(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;
  const rest = typed.slice(at + 1);
  const isSwap = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (isSwap && word.startsWith(rest.slice(1), at + 2))
  );
}

function fitOf(word: string, { text, forms, isNumber }: TypedWord, allowsTypo: boolean): number {
  if (word === text || forms.includes(word)) return FIT.word;
  // Number 12 is not number 120, nor a slip for 13.
  if (isNumber) return word.replace(/\D+$/, '') === text ? FIT.prefix : -Infinity;
  if (word.startsWith(text)) return FIT.prefix;
  return allowsTypo && text.length >= SHORTEST_WITH_TYPO && startsWithOneTypo(word, text)
    ? FIT.typo
    : -Infinity;
}

function bestFit(words: string[], typed: TypedWord, allowsTypo: boolean): number {
  return words.reduce((best, word) => Math.max(best, fitOf(word, typed, allowsTypo)), -Infinity);
}

/** What people add to a name to say where it is: its own town, state or country, and those that are only near. */
export interface AreaWords {
  own: string[];
  around: string[];
}

interface Entry {
  place: IndexedPlace;
  nameWords: string[];
  words: string[];
}

/** Finds places by the starts of their words, in any order. */
export class PlaceIndex {
  private readonly byWord = new Map<string, Entry[]>();

  constructor(
    readonly places: IndexedPlace[],
    private readonly areaWordsOf: (place: IndexedPlace) => AreaWords,
  ) {
    for (const place of places) {
      const nameWords = wordsOf(place.name);
      const others = [...(place.aliases ? wordsOf(place.aliases) : []), ...(KIND_WORDS[place.kind] ?? [])];
      const entry = { place, nameWords, words: others.length > 0 ? [...nameWords, ...others] : nameWords };
      for (const word of entry.words) {
        if (!this.byWord.get(word)?.push(entry)) this.byWord.set(word, [entry]);
      }
    }
  }

  find(typed: TypedWord[], allowsTypo: boolean): Hit[] {
    // The name comes first or, after its town, last. Short words are in too many names to lead to one.
    const long = typed.filter(({ text, isNumber }) => text.length >= SHORTEST_WITH_TYPO && !isNumber);
    const first = long.find(({ isOptional }) => !isOptional);
    const leads = new Set([
      ...(first ? [first] : typed.filter(({ isOptional }) => !isOptional).slice(0, 3)),
      ...typed.filter(({ text }) => text.length === SHORTEST_WITH_TYPO - 1).slice(0, 1),
      ...long.slice(-1),
    ]);
    const candidates = new Set<Entry>();
    for (const lead of leads.size > 0 ? leads : typed.slice(0, 1)) {
      for (const [word, entries] of this.byWord) {
        if (fitOf(word, lead, allowsTypo) > -Infinity) for (const entry of entries) candidates.add(entry);
      }
    }
    return [...candidates]
      .map((entry) => ({ place: entry.place, fit: this.fit(entry, typed, allowsTypo) }))
      .filter(({ fit }) => fit > -Infinity);
  }

  private fit({ place, nameWords, words }: Entry, typed: TypedWord[], allowsTypo: boolean): number {
    const { own, around } = this.areaWordsOf(place);
    let [total, isNamed, usesAll] = [0, false, true];
    for (const each of typed) {
      const inName = bestFit(words, each, allowsTypo);
      const fit = Math.max(
        inName,
        bestFit(own, each, allowsTypo) + FIT.area,
        bestFit(around, each, false) + FIT.around,
      );
      isNamed ||= inName > -Infinity && !each.isOptional && !each.isNumber;
      usesAll &&= fit > -Infinity;
      // Where the map lacks a house number, its street stands in.
      if (fit === -Infinity && !each.isOptional && !(each.isNumber && place.kind === 'street')) return fit;
      total += fit === -Infinity ? FIT.unused : fit;
    }
    const extraWords = nameWords.filter((word) => typed.every((each) => fitOf(word, each, false) < FIT.word));
    const wholeness = extraWords.length === 0 ? FIT.wholeName : FIT.perExtraWord * (extraWords.length - 1);
    return isNamed || usesAll ? total + wholeness : -Infinity;
  }
}

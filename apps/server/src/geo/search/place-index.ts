import type { Place } from '@convoy/contract';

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

const FIT = { word: 1, prefix: 0.5, typo: -2, area: -0.5, wholeName: 2, perExtraWord: -0.3 };
const SHORTEST_WITH_TYPO = 4;
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };

export function searchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}·]/gu, '')
    .toLowerCase()
    .replace(/[ßøæœłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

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

function fitOf(word: string, typed: string, allowsTypo: boolean): number {
  if (word.startsWith(typed)) return word.length === typed.length ? FIT.word : FIT.prefix;
  return allowsTypo && typed.length >= SHORTEST_WITH_TYPO && startsWithOneTypo(word, typed)
    ? FIT.typo
    : -Infinity;
}

interface Entry {
  place: IndexedPlace;
  key: string;
  words: string[];
  areaWords: string[];
}

/** Finds places by the starts of their words, in any order. */
export class PlaceIndex {
  private readonly byWord = new Map<string, Entry[]>();

  constructor(readonly places: IndexedPlace[]) {
    const areas = new Map<string, string[]>();
    for (const place of places) {
      const key = searchKey(place.name);
      const areaWords = areas.get(place.area) ?? searchKey(place.area).split(' ');
      areas.set(place.area, areaWords);
      const words = [...new Set((place.aliases ? `${key} ${searchKey(place.aliases)}` : key).split(' '))];
      const entry = { place, key, words, areaWords };
      for (const word of words) {
        if (!this.byWord.get(word)?.push(entry)) this.byWord.set(word, [entry]);
      }
    }
  }

  find(text: string, allowsTypo: boolean): Hit[] {
    const key = searchKey(text);
    const typedWords = key.split(' ');
    // The first long word is part of the name; a later one may be the town or the country.
    const lead = typedWords.find((word) => word.length >= SHORTEST_WITH_TYPO) ?? typedWords[0];
    if (!lead) return [];
    const candidates = new Set<Entry>();
    for (const [word, entries] of this.byWord) {
      if (fitOf(word, lead, allowsTypo) > -Infinity) for (const entry of entries) candidates.add(entry);
    }
    const hits: Hit[] = [];
    for (const { place, words, areaWords, key: nameKey } of candidates) {
      const bestFit = (among: string[], typed: string): number =>
        Math.max(...among.map((word) => fitOf(word, typed, allowsTypo)));
      const fit =
        typedWords.reduce(
          (total, typed) => total + Math.max(bestFit(words, typed), bestFit(areaWords, typed) + FIT.area),
          0,
        ) +
        (nameKey === key ? FIT.wholeName : FIT.perExtraWord * Math.max(0, words.length - typedWords.length));
      if (fit > -Infinity) hits.push({ place, fit });
    }
    return hits;
  }
}

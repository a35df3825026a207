import type { IndexedPlace } from '../atlas/place-rows';
import { findingWordsOf, wordsOf } from '../atlas/words';
import type { TypedWord } from './typed-words';
import { SHORTEST_WITH_TYPO, startsWithOneTypo } from './typos';

export const FIT = {
  word: 1,
  prefix: 0.5,
  typo: -2,
  area: -0.5,
  around: -2.5,
  unused: -2,
  wholeName: 2,
  perExtraWord: -0.3,
};

function fitOf(word: string, { text, forms, isNumber }: TypedWord, allowsTypo: boolean): number {
  if (word === text || forms.includes(word)) return FIT.word;
  // Number 12 is not number 120, nor a slip for 13.
  if (isNumber) return word.startsWith(text) && word.replace(/\D+$/, '') === text ? FIT.prefix : -Infinity;
  if (word.startsWith(text)) return FIT.prefix;
  return allowsTypo && text.length >= SHORTEST_WITH_TYPO && startsWithOneTypo(word, text)
    ? FIT.typo
    : -Infinity;
}

function bestFit(words: string[], typed: TypedWord, allowsTypo: boolean): number {
  return words.reduce((best, word) => Math.max(best, fitOf(word, typed, allowsTypo)), -Infinity);
}

/** Judges how well places fit the starts of some typed words, in any order. One that does not fit gets -Infinity. */
export function judgeOf(
  typed: TypedWord[],
  everywhere: string[],
  allowsTypo: boolean,
): (place: IndexedPlace) => number {
  const fitsByArea = new Map<string, number[]>();
  const fitsIn = (area = ''): number[] => {
    if (!fitsByArea.has(area)) {
      const words = findingWordsOf(area, '');
      fitsByArea.set(
        area,
        typed.map((each) => bestFit(words, each, allowsTypo)),
      );
    }
    return fitsByArea.get(area) ?? [];
  };
  const fitsEverywhere = typed.map((each) => bestFit(everywhere, each, false) + FIT.around);
  // Unlike a road's number, such as I-81.
  const mayBeAddress = typed.some(({ text, isNumber }) => !isNumber && text.length > 2);
  return (place) => {
    const nameWords = wordsOf(place.name);
    const words = findingWordsOf(place.name, place.aliases, nameWords);
    let [total, isNamed, usesAll] = [0, false, true];
    for (const [index, each] of typed.entries()) {
      const inName = bestFit(words, each, allowsTypo);
      const fit =
        inName >= FIT.prefix
          ? inName
          : Math.max(
              inName,
              (fitsIn(place.area)[index] ?? 0) + FIT.area,
              (fitsIn(place.around)[index] ?? 0) + (place.kind === 'town' ? FIT.area : FIT.around),
              fitsEverywhere[index] ?? 0,
            );
      isNamed ||= inName > -Infinity && !each.isOptional && !each.isNumber;
      usesAll &&= fit > -Infinity;
      // Where the map lacks a house number, its street or village stands in.
      const standsIn = each.isNumber && mayBeAddress && (place.kind === 'street' || place.kind === 'town');
      if (fit === -Infinity && !each.isOptional && !standsIn) return fit;
      total += fit === -Infinity ? FIT.unused : fit;
    }
    const isTyped = (word: string): boolean => typed.some((each) => fitOf(word, each, false) === FIT.word);
    const extraWords = nameWords.filter((word) => !isTyped(word));
    const isWhole =
      extraWords.length === 0 ||
      (place.kind === 'town' &&
        place.aliases.split(/[;/]/).some((alias) => alias && wordsOf(alias).every(isTyped)));
    const wholeness = isWhole ? FIT.wholeName : FIT.perExtraWord * (extraWords.length - 1);
    return isNamed || usesAll ? total + wholeness : -Infinity;
  };
}

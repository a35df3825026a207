import type { Place } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { areaToken, type IndexedPlace, kindToken } from '../atlas/place-rows';
import type { PlaceStore } from '../atlas/place-store';
import { judgeOf } from './fit';
import type { TypedWord } from './typed-words';
import { correctionsOf, SHORTEST_WITH_TYPO } from './typos';

/** With more matches than this, only the nearest and the most prominent are judged. */
const MAX_JUDGED = 120;
const NEAREST = 60;
const MOST_PROMINENT = 20;

export interface Match {
  place: IndexedPlace;
  /** How well the words fit, before weight and distance. */
  fit: number;
}

export interface NameQuery {
  typed: TypedWord[];
  near: LatLon | null;
  kind?: Place['kind'];
  /** A typo is looked for only when fewer places than this fit as typed. */
  typosBelow: number;
}

/** Words hold only letters and digits, so quoting them is enough to keep them text. */
const anyOf = (starts: string[], wholes: string[]): string =>
  `(${[...starts.map((word) => `"${word}"*`), ...wholes.map((word) => `"${word}"`)].join(' OR ')})`;

/** Each word is in the name or says where, and one at least is in the name. */
function expressionOf(
  words: TypedWord[],
  startsOf: (word: TypedWord) => string[],
  kind?: Place['kind'],
): string {
  const terms = words.map((word) => {
    const starts = word.isNumber ? [] : startsOf(word);
    const wholes = starts.length > 0 ? word.forms : [word.text, ...word.forms];
    return { name: anyOf(starts, wholes), area: anyOf(starts.map(areaToken), wholes.map(areaToken)) };
  });
  return [
    `(${terms.map(({ name }) => name).join(' OR ')})`,
    ...(terms.length > 1 ? terms.map(({ name, area }) => `(${name} OR ${area})`) : []),
    ...(kind ? [`"${kindToken(kind)}"`] : []),
  ].join(' AND ');
}

/** One search of one atlas. The index narrows it to a few hundred places at most, which are then judged. */
class NameSearch {
  private readonly matchesById = new Map<number, Match[]>();
  private readonly corrections = new Map<string, string[]>();

  constructor(
    private readonly store: PlaceStore,
    private readonly query: NameQuery,
  ) {}

  run(): Match[] {
    const { typed, typosBelow } = this.query;
    const required = typed.filter(({ isOptional }) => !isOptional);
    for (const words of required.length < typed.length ? [typed, required] : [typed]) {
      this.look(words, false);
      if (this.matchesById.size < typosBelow) this.look(words, true);
      if (this.matchesById.size > 0) break;
    }
    return [...this.matchesById.values()].flat();
  }

  private look(words: TypedWord[], allowsTypo: boolean): void {
    const { store, query } = this;
    // House numbers, and words such as a state's name that fit every place, are not in the index.
    const unnumbered = words.filter(({ isNumber, isJoining }) => !isNumber && !isJoining);
    const particular = unnumbered.filter(
      ({ text }, index) => index === 0 || !store.everywhere.includes(text),
    );
    const readings = new Map([words, unnumbered, particular].map((each) => [each.length, each]));
    readings.delete(0);
    const ids = new Set([...readings.values()].flatMap((each) => this.candidates(each, allowsTypo)));
    const places = store.byIds([...ids].filter((id) => !this.matchesById.has(id)));
    const houses = this.housesOn([...places.values()]);
    const judge = judgeOf(query.typed, store.everywhere, allowsTypo);
    for (const [id, place] of places) {
      const isOnlyItsHouses = place.kind === 'address' && place.streetId !== undefined;
      const matches = [...(houses.get(place) ?? []), ...(isOnlyItsHouses ? [] : [place])]
        .map((each) => ({ place: each, fit: judge(each) }))
        .filter(({ fit }) => fit > -Infinity);
      if (matches.length > 0) this.matchesById.set(id, matches);
    }
  }

  private candidates(words: TypedWord[], allowsTypo: boolean): number[] {
    const [{ near, kind }, { store }] = [this.query, this];
    const expression = expressionOf(
      words,
      ({ text }) => (allowsTypo ? this.correctionsOf(text) : [text]),
      kind,
    );
    const all = store.matching(expression, MAX_JUDGED);
    if (all.length < MAX_JUDGED) return all;
    // A village called Pal must not be crowded out by all that only starts so.
    const whole = expressionOf(words, () => [], kind);
    return [
      ...(near ? store.nearestMatching(expression, near, NEAREST) : all.slice(0, NEAREST)),
      ...store.mostProminentMatching(expression, MOST_PROMINENT),
      ...(allowsTypo ? [] : store.mostProminentMatching(whole, MOST_PROMINENT)),
      ...(allowsTypo || !near ? [] : store.nearestMatching(whole, near, MOST_PROMINENT)),
    ];
  }

  private correctionsOf(text: string): string[] {
    if (!this.corrections.has(text)) {
      const known = text.length < SHORTEST_WITH_TYPO ? [] : this.store.knownStarts(correctionsOf(text));
      const shortest = known.filter(
        (start) => !known.some((other) => other !== start && start.startsWith(other)),
      );
      this.corrections.set(text, shortest.length > 0 ? shortest : [text]);
    }
    return this.corrections.get(text) ?? [];
  }

  private housesOn(places: IndexedPlace[]): Map<IndexedPlace, IndexedPlace[]> {
    const number = this.query.typed.find(({ isNumber }) => isNumber)?.text.replace(/\D/, '');
    const streets = number ? places.filter(({ streetId }) => streetId !== undefined) : [];
    const streetIds = streets.flatMap(({ streetId }) => streetId ?? []);
    const houses = number && streets.length > 0 ? this.store.houses(streetIds, number) : [];
    return new Map(
      streets.map((street) => [
        street,
        houses
          .filter(({ streetId }) => streetId === street.streetId)
          .map(({ number, lat, lon }) => ({
            ...street,
            kind: 'address',
            name: `${number} ${street.name}`,
            lat,
            lon,
          })),
      ]),
    );
  }
}

export function findByName(store: PlaceStore, query: NameQuery): Match[] {
  return new NameSearch(store, query).run();
}

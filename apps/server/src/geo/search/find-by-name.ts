import type { Place } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import type { IndexedPlace } from '../atlas/place-rows';
import type { PlaceStore } from '../atlas/place-store';
import { Expressions } from './expressions';
import { judgeOf } from './fit';
import type { TypedWord } from './typed-words';

/** With more matches than this, only the nearest and the most prominent are judged. */
const MAX_JUDGED = 100;
const NEAREST = 45;
const MOST_PROMINENT = 15;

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

/** One search of one atlas. The index narrows it to a few hundred places at most, which are then judged. */
class NameSearch {
  private readonly matchesById = new Map<number, Match[]>();
  private readonly expressions: Expressions;

  constructor(
    private readonly store: PlaceStore,
    private readonly query: NameQuery,
  ) {
    this.expressions = new Expressions(store);
  }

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
    const expression = this.expressions.starting(words, allowsTypo, kind);
    const all = store.matching(expression, MAX_JUDGED);
    if (all.length < MAX_JUDGED) return all;
    const bestOf = (crowded: string, first: number[], count: number): number[] => [
      ...(near ? store.nearestMatching(crowded, near, count) : first.slice(0, count)),
      ...store.mostProminentMatching(crowded, MOST_PROMINENT),
    ];
    // A village called Pal must not be crowded out by all that only starts so, or only lies in it.
    const whole = this.expressions.naming(words, kind);
    const named = allowsTypo ? [] : store.matching(whole, MOST_PROMINENT);
    return [
      ...bestOf(expression, all, NEAREST),
      ...(named.length < MOST_PROMINENT ? named : bestOf(whole, named, MOST_PROMINENT)),
    ];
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

import type { LatLon } from '@convoy/core';
import {
  areaToken,
  columnOf,
  IDS_PER_CELL,
  IDS_PER_ROW,
  type IndexedPlace,
  kindToken,
  LONGEST_INDEXED_START,
  rowOf,
} from './place-rows';
import type { Sqlite } from './sqlite';
import { findingWordsOf } from './words';

/** These are found by a few letters from any distance. */
const PROMINENT_FROM_WEIGHT = 4;
export const PLACES_PER_STEP = 5000;
const STARTS = Array.from({ length: LONGEST_INDEXED_START }, (_, index) => index + 1).join(' ');
const FULL_TEXT = `fts5(tokens, content = '', columnsize = 0, detail = none, prefix = '${STARTS}',
  tokenize = "ascii tokenchars '_'")`;

export class PlaceWriter {
  constructor(private readonly sqlite: Sqlite) {
    sqlite.exec(`
      create table places (id integer primary key, name text, kind text, lat real, lon real, area text, around text,
        aliases text, weight real, street_id integer);
      create table houses (street_id integer, number text, lat real, lon real, primary key (street_id, number))
        without rowid;
      create virtual table words using ${FULL_TEXT};
      -- Small pages let a query skip most of a common word's places.
      insert into words (words, rank) values ('pgsz', 400);
      create table prominent (rank integer primary key, place_id integer);
      create virtual table prominent_words using ${FULL_TEXT};
      create table vocabulary (word text primary key) without rowid;
      create table everywhere (word text);`);
  }

  addHouse(streetId: number, number: string, { lat, lon }: LatLon): void {
    this.sqlite.run('insert or ignore into houses values (?, ?, ?, ?)', streetId, number, lat, lon);
  }

  /** Yields the share that is done. `everywhere` are words that say where any of the places is, such as their state. */
  *write(places: IndexedPlace[], everywhere: string[] = []): Generator<number> {
    const { sqlite } = this;
    const sorted = places
      .map((place) => ({ place, id: rowOf(place.lat) * IDS_PER_ROW + columnOf(place.lon) * IDS_PER_CELL }))
      .sort((a, b) => a.id - b.id);
    const prominent: { id: number; weight: number; tokens: string }[] = [];
    const vocabulary = new Set<string>();
    const areaTokens = new Map<string, string>();
    const tokensOfArea = (area: string): string => {
      if (!areaTokens.has(area)) {
        const words = findingWordsOf(area, '');
        for (const word of words) vocabulary.add(word);
        areaTokens.set(area, words.map(areaToken).join(' '));
      }
      return areaTokens.get(area) ?? '';
    };
    let id = 0;
    for (const [index, { place, id: firstInCell }] of sorted.entries()) {
      const { name, kind, lat, lon, area, around = '', aliases, weight, streetId = null } = place;
      id = Math.max(id + 1, firstInCell);
      const words = findingWordsOf(name, aliases);
      for (const word of words) vocabulary.add(word);
      const tokens = `${words.join(' ')} ${tokensOfArea(area)} ${tokensOfArea(around)} ${kindToken(kind)}`;
      const row = [id, name, kind, lat, lon, area, around, aliases, weight, streetId];
      sqlite.run('insert into places values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', ...row);
      sqlite.run('insert into words (rowid, tokens) values (cast(? as integer), ?)', id, tokens);
      if (weight >= PROMINENT_FROM_WEIGHT) prominent.push({ id, weight, tokens });
      if (index % PLACES_PER_STEP === 0) yield index / sorted.length;
    }
    for (const [rank, { id, tokens }] of prominent.sort((a, b) => b.weight - a.weight).entries()) {
      sqlite.run('insert into prominent values (?, ?)', rank, id);
      sqlite.run('insert into prominent_words (rowid, tokens) values (cast(? as integer), ?)', rank, tokens);
    }
    sqlite.run(
      'insert into vocabulary select value from json_each(?)',
      JSON.stringify([...vocabulary].sort()),
    );
    sqlite.run('insert into everywhere select distinct value from json_each(?)', JSON.stringify(everywhere));
    sqlite.exec(
      `create index places_by_kind on places (kind); insert into words (words) values ('optimize')`,
    );
  }
}

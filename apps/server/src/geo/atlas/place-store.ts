import type { Place } from '@convoy/contract';
import { type Bounds, type LatLon, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@convoy/core';
import { COLUMN_SQL, columnOf, IDS_PER_ROW, type IndexedPlace, ROW_SQL, rowOf } from './place-rows';
import type { Sqlite } from './sqlite';

/** Each is searched only if the one before held too few. */
const REACHES_M = [4000, 16_000, 64_000, 256_000, 1_000_000, 40_000_000];
const MATCHING_SQL = 'select rowid from words where words match ?';
const OF_KIND_SQL = 'select rowid from places where kind = ?';
const IN_BOUNDS_SQL = `rowid between cast(? as integer) and cast(? as integer) and ${COLUMN_SQL} between ? and ?`;

type PlaceRow = [
  number,
  string,
  Place['kind'],
  number,
  number,
  string,
  string,
  string,
  number,
  number | null,
];

export interface House extends LatLon {
  streetId: number;
  number: string;
}

export function boundsAround({ lat, lon }: LatLon, reachM: number): Bounds {
  const northDeg = reachM / METRES_PER_DEGREE;
  const eastDeg = northDeg / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - eastDeg, lat - northDeg, lon + eastDeg, lat + northDeg];
}

function gridValuesOf([west, south, east, north]: Bounds): number[] {
  return [rowOf(south) * IDS_PER_ROW, (rowOf(north) + 1) * IDS_PER_ROW, columnOf(west), columnOf(east)];
}

/** The questions that an atlas's places answer. An `expression` is in the query language of SQLite's FTS5. */
export class PlaceStore {
  readonly everywhere: string[];

  constructor(private readonly sqlite: Sqlite) {
    this.everywhere = sqlite.rows<[string]>('select word from everywhere').flat();
  }

  byIds(ids: number[]): Map<number, IndexedPlace> {
    return this.select('id in (select value from json_each(?))', JSON.stringify(ids));
  }

  /** Those up to 300 m outside the bounds may come too. */
  within(bounds: Bounds, kind?: Place['kind']): IndexedPlace[] {
    const found = kind
      ? this.select(`kind = ? and ${IN_BOUNDS_SQL}`, kind, ...gridValuesOf(bounds))
      : this.select(IN_BOUNDS_SQL, ...gridValuesOf(bounds));
    return [...found.values()];
  }

  hasAny(bounds: Bounds, kind: Place['kind']): boolean {
    return this.ids(`${OF_KIND_SQL} and ${IN_BOUNDS_SQL} limit 1`, kind, ...gridValuesOf(bounds)).length > 0;
  }

  /** The same few each time, from all over the map. */
  sample(kind: Place['kind'], count: number): IndexedPlace[] {
    return [...this.select(`id in (${OF_KIND_SQL} order by id % 1009 limit ${count})`, kind).values()];
  }

  nearestOfKind(kind: Place['kind'], near: LatLon, limit: number): IndexedPlace[] {
    return [...this.byIds(this.nearest(OF_KIND_SQL, kind, near, limit)).values()];
  }

  matching(expression: string, limit: number): number[] {
    return this.ids(`${MATCHING_SQL} limit ${limit}`, expression);
  }

  mostProminentMatching(expression: string, limit: number): number[] {
    return this.ids(
      `select place_id from prominent where rank in
        (select rowid from prominent_words where prominent_words match ? limit ${limit})`,
      expression,
    );
  }

  nearestMatching(expression: string, near: LatLon, limit: number): number[] {
    return this.nearest(MATCHING_SQL, expression, near, limit);
  }

  /** Those of these that some word in the index starts with. */
  knownStarts(starts: string[]): string[] {
    const sql = `select distinct value from json_each(?)
      where exists (select 1 from vocabulary where word >= value and word < value || char(1114111))`;
    return this.sqlite.rows<[string]>(sql, JSON.stringify(starts)).flat();
  }

  wordsStarting(start: string, limit: number): string[] {
    const sql = `select word from vocabulary where word >= ?1 and word < ?1 || char(1114111) limit ${limit}`;
    return this.sqlite.rows<[string]>(sql, start).flat();
  }

  /** The houses of these streets whose number starts with these digits. */
  houses(streetIds: number[], digits: string): House[] {
    const sql = `select street_id, number, lat, lon from houses
      where street_id in (select value from json_each(?1)) and number >= ?2 and number < ?2 || char(1114111)
        and cast(number as integer) = cast(?2 as integer)`;
    return this.sqlite
      .rows<[number, string, number, number]>(sql, JSON.stringify(streetIds), digits)
      .map(([streetId, number, lat, lon]) => ({ streetId, number, lat, lon }));
  }

  private nearest(select: string, value: string, near: LatLon, limit: number): number[] {
    const centre = [rowOf(near.lat), columnOf(near.lon), Math.cos(near.lat * RADIANS_PER_DEGREE) ** 2];
    const sql = `${select} and ${IN_BOUNDS_SQL}
      order by (${ROW_SQL} - ?6) * (${ROW_SQL} - ?6) + (${COLUMN_SQL} - ?7) * (${COLUMN_SQL} - ?7) * ?8 limit ${limit}`;
    let ids: number[] = [];
    for (const reachM of REACHES_M) {
      ids = this.ids(sql, value, ...gridValuesOf(boundsAround(near, reachM)), ...centre);
      if (ids.length >= limit / 3) break;
    }
    return ids;
  }

  private ids(sql: string, ...values: (string | number)[]): number[] {
    return this.sqlite.rows<[number]>(sql, ...values).map(([id]) => id);
  }

  private select(condition: string, ...values: (string | number)[]): Map<number, IndexedPlace> {
    const sql = `select id, name, kind, lat, lon, area, around, aliases, weight, street_id from places where ${condition}`;
    return new Map(
      this.sqlite
        .rows<PlaceRow>(sql, ...values)
        .map(([id, name, kind, lat, lon, area, around, aliases, weight, streetId]) => [
          id,
          { name, kind, lat, lon, area, around, aliases, weight, streetId: streetId ?? undefined },
        ]),
    );
  }
}

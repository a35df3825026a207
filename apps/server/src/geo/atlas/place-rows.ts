import type { Place } from '@convoy/contract';
import { clamp } from '@convoy/core';

export interface IndexedPlace extends Omit<Place, 'distanceM'> {
  /** Other names that find it. */
  aliases: string;
  /** About the number of digits in a town's population. */
  weight: number;
  /** Words that people add to say where it is, besides its `area`. */
  around?: string;
  /** What the house numbers of a street are filed under. */
  streetId?: number;
}

// A place's id is its row, then its column, on a grid of about 300 m, then a count. So a band of latitude is a range of
// ids in every table and index, and a query can sort by distance without reading any place.
const CELLS_PER_DEGREE = 2 ** 17 / 360;
export const IDS_PER_CELL = 2 ** 16;
export const IDS_PER_ROW = 2 ** 33;
export const ROW_SQL = '(rowid >> 33)';
export const COLUMN_SQL = '((rowid >> 16) & 131071)';

export const rowOf = (lat: number): number => Math.floor((clamp(lat, -90, 90) + 90) * CELLS_PER_DEGREE);
export const columnOf = (lon: number): number =>
  Math.floor((clamp(lon, -180, 179.999) + 180) * CELLS_PER_DEGREE);

/** The full-text index holds a name's words as they are, and these beside them. */
export const areaToken = (word: string): string => `_${word}`;
export const kindToken = (kind: Place['kind']): string => `__${kind}`;

/** Asking for a longer start of a word costs time for each place that has it. */
export const LONGEST_INDEXED_START = 7;

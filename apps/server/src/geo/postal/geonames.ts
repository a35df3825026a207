import { Point } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { OperatorError } from '../../runtime/errors';

export interface PostalPlace extends LatLon {
  name: string;
  state: string;
}

export interface PostalArea {
  code: string;
  places: [PostalPlace, ...PostalPlace[]];
}

/** Areas by `postalKey`. */
export type PostalTable = Map<string, PostalArea>;

export function postalKey(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Reads GeoNames' tab-separated postal layout into a table for each country in it. */
export function parseGeoNames(text: string): Map<string, PostalTable> {
  const tables = new Map<string, PostalTable>();
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    // A spreadsheet may have quoted the cells when it saved the file.
    const cells = line.split('\t').map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
    const [country = '', code = '', name = '', state = ''] = cells;
    const [lat, lon] = cells.slice(9, 11);
    // GeoNames lists a few codes that it has no position for.
    if (lat === '' && lon === '') return;
    const point = Point.safeParse({ lat: Number(lat || NaN), lon: Number(lon || NaN) }).data;
    const fault = (cause: string): OperatorError =>
      new OperatorError(`Line ${index + 1} is not in GeoNames' postal layout: ${cause}.`);
    if (lon === undefined) throw fault('it needs 12 columns separated by tabs');
    if (!/^[A-Z]{2}$/.test(country)) throw fault(`column 1 holds “${country}”, not a country code like DE`);
    if (!postalKey(code) || /^\d[\d,]*(\.\d+|,\d{3})$/.test(code))
      throw fault(`column 2 holds “${code}”, not a postal code. A spreadsheet must keep that column as text`);
    if (!point) throw fault(`columns 10 and 11 hold “${lat}” and “${lon}”, not degrees like 52.52`);
    const table: PostalTable = tables.get(country) ?? new Map();
    tables.set(country, table);
    const place = { name: name || code, state, ...point };
    const area = table.get(postalKey(code));
    if (area) area.places.push(place);
    else table.set(postalKey(code), { code, places: [place] });
  });
  return tables;
}

import { boxOf, type Line } from '../atlas/plane';
import type { Sqlite } from '../atlas/sqlite';

// Valhalla reads countries and time zones from SpatiaLite tables. These are the few parts of that format that it needs.

const WGS84 = 4326;
const [POLYGON, MULTIPOLYGON] = [3, 6];

export interface SpatialRow {
  values: (string | number | null)[];
  polygons: Line[][];
}

/** SpatiaLite's own encoding of a multipolygon, little-endian as every platform that Valhalla runs on is. */
function blobOf(polygons: Line[][]): Buffer {
  const integers = (...values: number[]): Buffer => Buffer.from(Int32Array.from(values).buffer);
  const reals = (values: number[]): Buffer => Buffer.from(Float64Array.from(values).buffer);
  return Buffer.concat([
    ...[Buffer.of(0, 1), integers(WGS84), reals(boxOf(polygons.flat())), Buffer.of(0x7c)],
    integers(MULTIPOLYGON, polygons.length),
    ...polygons.flatMap((rings) => [
      Buffer.of(0x69),
      integers(POLYGON, rings.length),
      ...rings.flatMap((ring) => [integers(ring.length / 2), reals(ring)]),
    ]),
    Buffer.of(0xfe),
  ]);
}

export function writeSpatialTable(sqlite: Sqlite, table: string, columns: string, rows: SpatialRow[]): void {
  sqlite.exec(`
    create table if not exists geometry_columns (f_table_name text, f_geometry_column text, geometry_type integer,
      coord_dimension integer, srid integer, spatial_index_enabled integer);
    insert into geometry_columns values ('${table}', 'geom', ${MULTIPOLYGON}, 2, ${WGS84}, 1);
    create table ${table} (${columns}, geom blob);
    create virtual table idx_${table}_geom using rtree(pkid, xmin, xmax, ymin, ymax);`);
  for (const [index, { values, polygons }] of rows.entries()) {
    const [west, south, east, north] = boxOf(polygons.flat());
    sqlite.run(`insert into ${table} values (${'?, '.repeat(values.length)}?)`, ...values, blobOf(polygons));
    sqlite.run(`insert into idx_${table}_geom values (?, ?, ?, ?, ?)`, index + 1, west, east, south, north);
  }
}

/** Comes last. Our SQLite lacks the module of this virtual table, so it is declared as a dump of a database would do it. */
export function declareSpatialIndex(sqlite: Sqlite): void {
  sqlite.exec(`
    pragma writable_schema = on;
    insert into sqlite_schema values
      ('table', 'SpatialIndex', 'SpatialIndex', 0, 'CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()');`);
}

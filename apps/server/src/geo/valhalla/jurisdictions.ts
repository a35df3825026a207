import type { Bounds } from '@convoy/core';
import { featuresContaining } from '@rapideditor/country-coder';
import { shapesOfGeoJson } from '../atlas/geojson';
import { grown, type Line } from '../atlas/plane';
import { Sqlite } from '../atlas/sqlite';
import { zoneForValhalla } from './merged-zones';
import { declareSpatialIndex, type SpatialRow, writeSpatialTable } from './spatialite';
import { timeZoneBoxes } from './time-zones';

const MARGIN_DEG = 0.05;
const ADMIN_COLUMNS = `name text, iso_code text, drive_on_right integer, admin_level integer, parent_admin integer,
  allow_intersection_names integer, default_language text, supported_languages text`;
const ACCESS_COLUMNS =
  'iso_code, trunk, trunk_link, track, footway, pedestrian, bridleway, cycleway, path, motorroad';

const polygonsOf = ([west, south, east, north]: Bounds): Line[][] => [
  [[west, south, east, south, east, north, west, north, west, south]],
];

function countryRow(name: string, code: string, drivesOnRight: boolean, polygons: Line[][]): SpatialRow {
  return { values: [name, code, Number(drivesOnRight), 2, null, 0, null, null], polygons };
}

/** Tells Valhalla each road's side of driving and time zone. An extract cannot, since it holds its borders only in part. */
export function writeJurisdictions(file: string, roads: Bounds): void {
  const bounds = grown(roads, MARGIN_DEG);
  const countries = featuresContaining(bounds).flatMap(({ geometry, properties }) => {
    const { nameEn, iso1A2, country = iso1A2 ?? 'ZZ', driveSide } = properties;
    return geometry ? countryRow(nameEn, country, driveSide !== 'left', shapesOfGeoJson(geometry)) : [];
  });
  // A road in no country would keep left. Where rows overlap, the last by name counts.
  const elsewhere = countryRow('', 'ZZ', true, polygonsOf([-180, -90, 180, 90]));
  const zones = timeZoneBoxes(bounds).map((box) => ({
    values: [zoneForValhalla(box.timeZone)],
    polygons: polygonsOf(box.bounds),
  }));
  const sqlite = Sqlite.create(file);
  writeSpatialTable(sqlite, 'admins', ADMIN_COLUMNS, [elsewhere, ...countries]);
  writeSpatialTable(sqlite, 'tz_world', 'TZID text', zones);
  sqlite.exec(`create table admin_access (${ACCESS_COLUMNS})`);
  declareSpatialIndex(sqlite);
  sqlite.close();
}

import {
  MAX_ROUTE_FILE_BYTES,
  MAX_ROUTE_FILE_POINTS,
  MAX_STOPS,
  Point,
  type RouteFile,
} from '@convoy/contract';
import { encodePolyline, formatCoordinates, type LatLon, pathLengthM } from '@convoy/core';
import { t } from '@convoy/words';
import { gpx, kml } from '@tmcw/togeojson';
import { type Document, DOMParser } from '@xmldom/xmldom';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import type { Feature, Geometry, Position } from 'geojson';

/** Its message is for the person who chose the file. */
export class RouteFileError extends Error {}

const notARoute = (): string => t('That is not a GPX, KML or KMZ file');
const MAX_NAME_LENGTH = 120;
const ELEMENTS = new Map(
  // eslint-disable-next-line lingui/no-unlocalized-strings -- XML
  'gpx wpt rte rtept trk trkseg trkpt name kml Placemark MultiGeometry LineString Point coordinates'
    .split(' ')
    .map((name) => [name.toLowerCase(), name]),
);

const toName = (text?: string | null): string => (text ?? '').trim().slice(0, MAX_NAME_LENGTH);

function checkPointCount(count: number): void {
  if (count > MAX_ROUTE_FILE_POINTS)
    throw new RouteFileError(
      t('A route file can hold at most {limit, number} points', { limit: MAX_ROUTE_FILE_POINTS }),
    );
}

/** An archive may hold other layers beside its main document, which is `doc.kml` or else the first. */
function unzipKml(bytes: Uint8Array): Uint8Array {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, { filter: (entry) => (entries.push(entry), false) });
  const documents = entries.filter(({ name }) => /\.(kml|gpx)$/i.test(name) && !name.startsWith('__MACOSX'));
  const main = documents.find(({ name }) => name.toLowerCase() === 'doc.kml') ?? documents[0];
  if (!main) throw new RouteFileError(t('That archive holds no KML or GPX file'));
  if (main.originalSize > MAX_ROUTE_FILE_BYTES)
    throw new RouteFileError(
      t('Unzipped, a route file can be at most {limit} MB', { limit: MAX_ROUTE_FILE_BYTES / 1e6 }),
    );
  return unzipSync(bytes, { filter: ({ name }) => name === main.name })[main.name] ?? new Uint8Array();
}

/** XML names its own encoding, by its first bytes or in its declaration. */
function decodeXml(bytes: Uint8Array): string {
  const head = Buffer.from(bytes.subarray(0, 200)).toString('latin1');
  const wide = /^(\xFF\xFE|<\0)/.test(head) ? 'utf-16le' : /^(\xFE\xFF|\0<)/.test(head) ? 'utf-16be' : null;
  const declared = /^\s*<\?xml[^>]*encoding=["']((?!utf)[\w-]+)/i.exec(head)?.[1];
  const decoder = new TextDecoder(wide ?? declared ?? 'utf-8', { fatal: true });
  try {
    return decoder.decode(bytes).trimStart();
  } catch {
    throw new RouteFileError(
      /^\s*</.test(new TextDecoder(decoder.encoding).decode(bytes.subarray(0, 200)))
        ? t('The file is not valid {encoding}. Export it again as UTF-8.', {
            encoding: decoder.encoding.toUpperCase(),
          })
        : notARoute(),
    );
  }
}

/** The reader knows each name in one spelling only, and would find nothing, or the wrong place, in any other. */
function respelled(xml: string): string {
  return xml
    .replace(/(<\/?)(?:kml:|gpx:|ns\d+:)?([\w:]+)/gi, (tag, opening: string, name: string) => {
      const known = ELEMENTS.get(name.toLowerCase());
      return known ? opening + known : tag;
    })
    .replace(/\s(lat|lon)\s*=\s*["']([^"']*)["']/gi, (_all, name: string, value: string) => {
      const degrees = value.trim().replace(',', '.');
      if (degrees === '' || Number.isNaN(Number(degrees)))
        throw new RouteFileError(
          t('The file holds a point that cannot be read: {point}', {
            point: `${name}="${value.slice(0, 30)}"`,
          }),
        );
      return ` ${name.toLowerCase()}="${degrees}"`;
    })
    .replace(/<coordinates>[^<]*/g, (list) => list.replace(/,\s+/g, ','));
}

/** The reader drops the names of a route's points. These are by longitude and latitude. */
function routePointNamesOf(document: Document): Map<string, string> {
  const named = [...document.getElementsByTagName('rtept')].map((point): [string, string] => [
    ['lon', 'lat'].map((name) => Number(point.getAttribute(name))).join(),
    toName(point.getElementsByTagName('name')[0]?.textContent),
  ]);
  return new Map(named.filter(([, name]) => name));
}

function toFeatures(text: string): {
  features: Feature<Geometry | null>[];
  routePointNames: Map<string, string>;
} {
  if (text === '') throw new RouteFileError(t('That file is empty'));
  if (!/<(\w+:)?(gpx|kml)[\s>/]/i.test(text)) throw new RouteFileError(notARoute());
  // Counted first as well, since parsing this many elements takes seconds.
  checkPointCount(text.match(/<(trkpt|rtept|wpt|gpxx:rpt|gx:coord)\b/gi)?.length ?? 0);
  const document = new DOMParser({ onError: () => {} }).parseFromString(respelled(text), 'text/xml');
  // Garmin's planners keep the road from one route point to the next inside the first.
  for (const shape of [...document.getElementsByTagName('gpxx:rpt')]) {
    const point = shape.appendChild(document.createElement('rtept')) as typeof shape;
    for (const name of ['lat', 'lon']) point.setAttribute(name, shape.getAttribute(name) ?? '');
  }
  const { features } = document.documentElement?.localName === 'gpx' ? gpx(document) : kml(document);
  if (text.includes('<NetworkLink') && !features.some(({ geometry }) => geometry))
    throw new RouteFileError(t('That file only links to a map online. Export the map again with its data.'));
  return { features, routePointNames: routePointNamesOf(document) };
}

export function readRouteFile(bytes: Uint8Array): RouteFile {
  const file: RouteFile = { lines: [], places: [] };
  let pointCount = 0;
  const toPoints = (positions: Position[]): LatLon[] => {
    checkPointCount((pointCount += positions.length));
    return positions.map(([lon, lat]) => {
      const point = Point.safeParse({ lat, lon }).data;
      if (!point)
        throw new RouteFileError(
          t('The file holds a point that is not on Earth: latitude {lat}, longitude {lon}', {
            lat: String(lat),
            lon: String(lon),
          }),
        );
      return point;
    });
  };
  /** A track's segments are one line, broken only by pauses. */
  const addLine = (positions: Position[], name: string, pointNames?: Map<string, string>): void => {
    const path = toPoints(positions);
    if (path.length < 2) return;
    const stops = path.flatMap((point, index) => {
      const isRepeat = point.lat === path[index - 1]?.lat && point.lon === path[index - 1]?.lon;
      const pointName = pointNames?.get([point.lon, point.lat].join());
      return pointName && !isRepeat ? { name: pointName, ...point } : [];
    });
    // More names than a plan has stops are a device's numbering.
    const hasStops = stops.length > 0 && stops.length <= MAX_STOPS + 2;
    file.lines.push({
      name: name || t('Line {number}', { number: file.lines.length + 1 }),
      distanceM: pathLengthM(path),
      polyline: encodePolyline(path),
      ...(hasStops && { stops, isOutline: stops.length === path.length }),
    });
  };
  const add = (geometry: Geometry | null, name: string, pointNames?: Map<string, string>): void => {
    if (geometry?.type === 'GeometryCollection') geometry.geometries.forEach((part) => add(part, name));
    if (geometry?.type === 'Point')
      file.places.push(
        ...toPoints([geometry.coordinates]).map((point) => ({
          ...point,
          name: name || formatCoordinates(point),
        })),
      );
    if (geometry?.type === 'LineString') addLine(geometry.coordinates, name, pointNames);
    if (geometry?.type === 'MultiLineString') addLine(geometry.coordinates.flat(), name);
  };
  try {
    const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
    const { features, routePointNames } = toFeatures(decodeXml(isZip ? unzipKml(bytes) : bytes));
    for (const { geometry, properties } of features)
      add(
        geometry,
        toName(String(properties?.name ?? '')),
        properties?._gpxType === 'rte' ? routePointNames : undefined,
      );
  } catch (error) {
    throw error instanceof RouteFileError ? error : new RouteFileError(t('That file is damaged or cut off'));
  }
  const places = [...file.places, ...file.lines.flatMap(({ stops = [] }) => stops)];
  const distinct = new Map(places.map((place) => [[place.name, place.lat, place.lon].join(), place]));
  return { ...file, places: [...distinct.values()] };
}

import { MAX_ROUTE_FILE_BYTES, MAX_ROUTE_FILE_POINTS, Point, type RouteFile } from '@convoy/contract';
import { encodePolyline, formatCoordinates, type LatLon, pathLengthM } from '@convoy/core';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';
import type { Feature, Geometry, Position } from 'geojson';

/** Its message is for the person who chose the file. */
export class RouteFileError extends Error {}

const NOT_A_ROUTE = 'That is not a GPX, KML or KMZ file';
const MAX_NAME_LENGTH = 120;

function unzipKml(bytes: Uint8Array): Uint8Array {
  let isFirst = true;
  const [entry] = Object.values(
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!isFirst || !/\.(kml|gpx)$/i.test(name) || name.startsWith('__MACOSX')) return false;
        if (originalSize > MAX_ROUTE_FILE_BYTES)
          throw new RouteFileError(`Unzipped, a route file can be at most ${MAX_ROUTE_FILE_BYTES / 1e6} MB`);
        isFirst = false;
        return true;
      },
    }),
  );
  if (!entry) throw new RouteFileError('That archive holds no KML or GPX file');
  return entry;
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
      head.includes('<')
        ? `The file is not valid ${decoder.encoding.toUpperCase()}. Export it again as UTF-8.`
        : NOT_A_ROUTE,
    );
  }
}

function toFeatures(xml: string): Feature<Geometry | null>[] {
  if (xml === '') throw new RouteFileError('That file is empty');
  if (!/<(\w+:)?(gpx|kml)[\s>/]/.test(xml)) throw new RouteFileError(NOT_A_ROUTE);
  const document = new DOMParser({ onError: () => {} }).parseFromString(xml, 'text/xml');
  return (document.documentElement?.localName === 'gpx' ? gpx(document) : kml(document)).features;
}

export function readRouteFile(bytes: Uint8Array): RouteFile {
  const file: RouteFile = { lines: [], places: [] };
  let pointCount = 0;
  const toPoints = (positions: Position[]): LatLon[] => {
    if ((pointCount += positions.length) > MAX_ROUTE_FILE_POINTS)
      throw new RouteFileError(
        `A route file can hold at most ${MAX_ROUTE_FILE_POINTS.toLocaleString('en')} points`,
      );
    return positions.map(([lon, lat]) => {
      const point = Point.safeParse({ lat, lon }).data;
      if (!point)
        throw new RouteFileError(
          `The file holds a point that is not on Earth: latitude ${lat}, longitude ${lon}`,
        );
      return point;
    });
  };
  const add = (geometry: Geometry | null, name: string): void => {
    if (geometry?.type === 'GeometryCollection') geometry.geometries.forEach((part) => add(part, name));
    if (geometry?.type === 'Point')
      file.places.push(
        ...toPoints([geometry.coordinates]).map((point) => ({
          ...point,
          name: name || formatCoordinates(point),
        })),
      );
    const lines =
      geometry?.type === 'LineString'
        ? [geometry.coordinates]
        : geometry?.type === 'MultiLineString'
          ? geometry.coordinates
          : [];
    for (const path of lines.map(toPoints)) {
      if (path.length >= 2)
        file.lines.push({
          name: name || `Line ${file.lines.length + 1}`,
          distanceM: pathLengthM(path),
          polyline: encodePolyline(path),
        });
    }
  };
  try {
    const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
    for (const { geometry, properties } of toFeatures(decodeXml(isZip ? unzipKml(bytes) : bytes)))
      add(
        geometry,
        String(properties?.name ?? '')
          .trim()
          .slice(0, MAX_NAME_LENGTH),
      );
  } catch (error) {
    throw error instanceof RouteFileError ? error : new RouteFileError('That file is damaged or cut off');
  }
  return file;
}

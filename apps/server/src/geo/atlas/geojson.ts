import type { Geometry } from 'geojson';
import type { Line } from './plane';

/** The parts of each shape that a GeoJSON geometry holds. */
export function shapesOfGeoJson(geometry: Geometry): Line[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((point) => [point]);
    case 'LineString':
      return [[geometry.coordinates.flat()]];
    case 'MultiLineString':
    case 'Polygon':
      return [geometry.coordinates.map((line) => line.flat())];
    case 'MultiPolygon':
      return geometry.coordinates.map((rings) => rings.map((ring) => ring.flat()));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(shapesOfGeoJson);
  }
}

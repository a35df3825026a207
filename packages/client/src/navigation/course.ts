import type { ConvoyDetails, NamedPoint } from '@convoy/contract';

export type { Course, KeyedCourse } from '../storage/drive-values';

export function destinationOf({ destName, destLat, destLon }: ConvoyDetails): NamedPoint {
  return { name: destName, lat: destLat, lon: destLon };
}

export function courseKeyOf({ id, planRevision }: ConvoyDetails): string {
  return `${id}:${planRevision}`;
}

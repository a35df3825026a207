import type { LatLon } from './geometry';

/** Escapes markup, and drops the control characters that XML cannot hold. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function toGpx(
  name: string,
  track: readonly (LatLon & { ts?: number })[],
  places: readonly (LatLon & { name: string })[] = [],
): string {
  const at = ({ lat, lon }: LatLon): string => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Car Convoy Social" xmlns="http://www.topografix.com/GPX/1/1">',
    ...places.map((place) => `<wpt ${at(place)}><name>${escapeXml(place.name)}</name></wpt>`),
    `<trk><name>${escapeXml(name)}</name><trkseg>`,
    ...track.map(
      (point) =>
        `<trkpt ${at(point)}>${point.ts ? `<time>${new Date(point.ts).toISOString()}</time>` : ''}</trkpt>`,
    ),
    '</trkseg></trk></gpx>\n',
  ].join('\n');
}

import type { Course } from '@convoy/client';
import { type Convoy, isAboard, type NamedPoint } from '@convoy/contract';
import {
  escapeXml,
  formatCoordinates,
  formatDistance,
  type LatLon,
  type Route,
  RouteLine,
  thinPath,
  type Units,
} from '@convoy/core';
import { toString as drawQr } from 'qrcode/lib/browser';
import { fitToBox } from '@/features/map/fit-to-box';
import { describeRoute } from '@/features/navigation/RoutePlanner';
import { carName, formatClock, formatDay } from '@/ui';
import { roleWordOf } from './marker-look';

const MAP_WIDTH = 680;
const MAP_HEIGHT = 380;

interface SheetContents {
  convoy: Convoy;
  course: Course;
  route: Route | null;
  units: Units;
  joinUrl: string | null;
}

/** The route as a line drawing with numbered stops, which prints crisply in black. */
function sketch(path: LatLon[], places: (NamedPoint & { mark: string })[]): string {
  const toXy = fitToBox([...path, ...places], MAP_WIDTH, MAP_HEIGHT, 70);
  const marks = places.map(
    (
      place,
    ) => `<g transform="translate(${toXy(place)})" text-anchor="middle"><circle r="11"/><text y="5" fill="#fff" font-weight="700">${place.mark}</text>
      <text y="27" stroke="#fff" stroke-width="4" paint-order="stroke">${escapeXml(place.name)}</text></g>`,
  );
  return `<svg role="img" aria-label="Map of the route" viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}" font-size="13" class="map">
    <polyline points="${path.map(toXy).join(' ')}" fill="none" stroke="#000" stroke-width="3" stroke-linejoin="round"/>${marks.join('')}<text x="14" y="26">↑ N</text></svg>`;
}

/** A whole printable page. Every piece of users' text in it is escaped. */
export async function routeSheetHtml({
  convoy,
  course,
  route,
  units,
  joinUrl,
}: SheetContents): Promise<string> {
  const { plan, destination } = course;
  const line = route && new RouteLine(route);
  const places = [
    ...(plan ? [{ ...plan.start, mark: 'S' }] : []),
    ...(plan?.stops ?? []).map((stop, index) => ({ ...stop, mark: String(index + 1) })),
    { ...destination, mark: 'F' },
  ];
  const placesM = [...(plan ? [0] : []), ...(line?.stopsM ?? []), line?.lengthM];
  const table = (rows: string[][]): string =>
    `<table>${rows.map((cells) => `<tr>${cells.map((cell) => `<td>${escapeXml(cell)}</td>`).join('')}</tr>`).join('')}</table>`;
  const at = (alongM?: number): string => (alongM === undefined ? '' : formatDistance(alongM, units));
  const turns =
    route?.kind === 'road'
      ? route.steps.flatMap((step, index) =>
          step.type.startsWith('exit') ? [] : [[at(line?.stepsM[index]), step.instruction]],
        )
      : [];
  const roster = convoy.members
    .filter(({ status }) => isAboard(status))
    .map((member) => [
      `@${member.person.handle}`,
      roleWordOf(convoy, member),
      member.car ? carName(member.car) : '',
    ]);
  const when = convoy.scheduledAt
    ? `${formatDay(convoy.scheduledAt)}, ${formatClock(convoy.scheduledAt)} · `
    : '';
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeXml(convoy.name)}</title>
<style>body{font:14px/1.4 system-ui,sans-serif;color:#000;background:#fff;max-width:720px;margin:16px auto;padding:0 16px}header{display:flex;justify-content:space-between;gap:16px}
header svg{width:120px}h1{margin:0}h2{font-size:16px;margin:20px 0 4px}table{width:100%;border-collapse:collapse}td{border-top:1px solid #bbb;padding:4px 8px 4px 0}
td:first-child{width:1%;white-space:nowrap;font-weight:600}tr{break-inside:avoid}.map{border:1px solid #bbb;margin-top:12px}</style>
<header><div><h1>${escapeXml(convoy.name)}</h1><p>${escapeXml(`${when}To ${destination.name}${route ? ` · ${describeRoute(route, units)}` : ''}`)}</p></div>
${joinUrl ? `<div>${await drawQr(joinUrl, { type: 'svg', margin: 0 })}<br>Join with <b>${convoy.code}</b></div>` : ''}</header>
${line ? sketch(thinPath(line.path, line.lengthM / 2000), places) : ''}
<h2>Stops</h2>${table(places.map((place, index) => [place.mark, place.name, formatCoordinates(place), at(placesM[index])]))}
<h2>Turns</h2>${turns.length > 0 ? table(turns) : `<p>${plan ? 'There is no road data for this route.' : 'The leader has planned no route, so each car makes its own way.'}</p>`}
<h2>Roster</h2>${table(roster)}<p><small>Route data © OpenStreetMap contributors</small></p></html>`;
}

import type { Course } from '@convoy/client';
import { type Convoy, isAboard } from '@convoy/contract';
import { escapeXml, formatCoordinates, RouteLine, type Units } from '@convoy/core';
import { describeManoeuvre, formatDistance } from '@convoy/words';
import { toString as drawQr } from 'qrcode/lib/browser';
import { describeRoute } from '@/features/navigation/RoutePlanner';
import { carName, formatClock, formatDay } from '@/ui';
import { roleWordOf } from './words';

interface SheetContents {
  convoy: Convoy;
  course: Course;
  units: Units;
  joinUrl: string | null;
  mapSvg: string | null;
}

/** A whole printable page. Every piece of users' text in it is escaped. */
export async function routeSheetHtml({
  convoy,
  course,
  units,
  joinUrl,
  mapSvg,
}: SheetContents): Promise<string> {
  const { plan, destination } = course;
  const route = plan?.route;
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
    line?.route.kind === 'road'
      ? line.manoeuvres.flatMap((step, index) =>
          step.type.startsWith('exit') ? [] : [[at(line.stepsM[index]), describeManoeuvre(step)]],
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
td:first-child{width:1%;white-space:nowrap;font-weight:600}tr{break-inside:avoid}.map{width:100%;box-sizing:border-box;border:1px solid #bbb;margin-top:12px}</style>
<header><div><h1>${escapeXml(convoy.name)}</h1><p>${escapeXml(`${when}To ${destination.name}${route ? ` · ${describeRoute(route, units)}` : ''}`)}</p></div>
${joinUrl ? `<div>${await drawQr(joinUrl, { type: 'svg', margin: 0 })}<br>Join with <b>${convoy.code}</b></div>` : ''}</header>
${mapSvg ? `<img class="map" alt="Map of the route" src="data:image/svg+xml,${encodeURIComponent(mapSvg)}">` : ''}
<h2>Stops</h2>${table(places.map((place, index) => [place.mark, place.name, formatCoordinates(place), at(placesM[index])]))}
<h2>Turns</h2>${turns.length > 0 ? table(turns) : `<p>${plan ? 'There is no road data for this route.' : 'The leader has planned no route, so each car makes its own way.'}</p>`}
<h2>Roster</h2>${table(roster)}<p><small>© OpenStreetMap contributors · © OpenMapTiles</small></p></html>`;
}

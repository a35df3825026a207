import type { Course } from '@convoy/client';
import { type Convoy, isAboard } from '@convoy/contract';
import { formatCoordinates, RouteLine, type Units } from '@convoy/core';
import { currentReader, describeManoeuvre, formatDistance, t } from '@convoy/words';
import { describeRoute } from '@/features/navigation/route-words';
import { carName, formatClock, formatDay } from '@/ui';
import { sheetHtml } from './sheet-html';
import { roleWordOf } from './words';

interface SheetContents {
  convoy: Convoy;
  course: Course;
  units: Units;
  joinUrl: string | null;
  mapSvg: string | null;
}

/** A whole printable page. */
export function routeSheetHtml({ convoy, course, units, joinUrl, mapSvg }: SheetContents): Promise<string> {
  const { plan, destination } = course;
  const route = plan?.route;
  const line = route && new RouteLine(route);
  const places = [
    ...(plan ? [{ ...plan.start, mark: t('S|initial of the start') }] : []),
    ...(plan?.stops ?? []).map((stop, index) => ({ ...stop, mark: String(index + 1) })),
    { ...destination, mark: t('F|initial of the finish') },
  ];
  const placesM = [...(plan ? [0] : []), ...(line?.stopsM ?? []), line?.lengthM];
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
  const summary = [
    convoy.scheduledAt && `${formatDay(convoy.scheduledAt)}, ${formatClock(convoy.scheduledAt)}`,
    t('To {name}', { name: destination.name }),
    route && describeRoute(route, units),
  ];
  return sheetHtml({
    language: currentReader().language,
    title: convoy.name,
    summary: summary.filter(Boolean).join(' · '),
    join:
      joinUrl === null ? null : { url: joinUrl, words: t('Join with {code}', { code: convoy.code ?? '' }) },
    map: mapSvg === null ? null : { svg: mapSvg, words: t('Map of the route') },
    sections: [
      {
        title: t('Stops'),
        rows: places.map((place, index) => [
          place.mark,
          place.name,
          formatCoordinates(place),
          at(placesM[index]),
        ]),
      },
      {
        title: t('Turns'),
        rows: turns,
        whenEmpty: plan
          ? t('There is no road data for this route.')
          : t('The leader has planned no route, so each car makes its own way.'),
      },
      { title: t('Roster'), rows: roster },
    ],
  });
}

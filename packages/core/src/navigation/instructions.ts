import type { RouteStep } from '../route';
import { type Measure, measureDistance, type Units } from '../units';
import { type Navigation, OFF_ROUTE_M } from './navigator';
import { countUpTo, type RouteLine } from './route-line';

export const FEET_PER_METRE = 3.28084;
/** A turn is announced this long before it, and again when it is due; the distances are for slow driving. */
const EARLY = { leadS: 35, leastM: 300 };
const DUE = { leadS: 7, leastM: 50 };
/** A second turn this soon is named with the first. */
const SOON_AFTER_M = 150;
/** Steps that ask nothing of the driver. */
const SILENT_TYPES: RouteStep['type'][] = [
  'depart',
  'new name',
  'notification',
  'exit roundabout',
  'exit rotary',
];

export interface Turn {
  step: RouteStep;
  index: number;
  /** From the car to it. */
  inM: number;
}

/** The next two things that the driver has to do. */
export function turnsAhead(line: RouteLine, alongM: number): Turn[] {
  const { steps } = line.route;
  const turns: Turn[] = [];
  const first = Math.min(countUpTo(line.stepsM, alongM), steps.length - 1);
  for (let index = first; index < steps.length && turns.length < 2; index++) {
    const step = steps[index];
    if (step && !SILENT_TYPES.includes(step.type))
      turns.push({ step, index, inM: Math.max(0, (line.stepsM[index] ?? 0) - alongM) });
  }
  return turns;
}

/** The distance to a turn, rounded so that it changes no faster than it can be read. */
export function measureApproach(lengthM: number, units: Units): Measure {
  const [short, unit, limit] = units === 'km' ? [lengthM, 'm', 975] : [lengthM * FEET_PER_METRE, 'ft', 975];
  if (short >= limit) return measureDistance(lengthM, units);
  const step = short < 200 ? 10 : 50;
  return { value: String(Math.round(short / step) * step), unit };
}

const SPOKEN_UNITS: Record<string, string> = { m: 'metre', ft: 'feet', km: 'kilometre', mi: 'mile' };

export function speakDistance(lengthM: number, units: Units): string {
  const { value, unit } = measureApproach(lengthM, units);
  const amount = value.replace(/\.0$/, '');
  return `${amount} ${SPOKEN_UNITS[unit]}${amount === '1' || unit === 'ft' ? '' : 's'}`;
}

export interface Announcement {
  /** Grows along the route. Speak an announcement only if its rank is above the last one spoken. */
  rank: number;
  text: string;
}

/** A road's name and number are written with a slash between them, which a voice would read out. */
const asSpoken = ({ instruction }: RouteStep): string => instruction.replace(/\.$/, '').replace(/\//g, ', ');
const asClause = (step: RouteStep): string => asSpoken(step).replace(/^./, (first) => first.toLowerCase());

/** What there is to say at this point. Nothing is said off the route or of a direct line. */
export function announcementAt(
  line: RouteLine,
  navigation: Navigation,
  speedMps: number,
  units: Units,
): Announcement | null {
  const [turn, after] = turnsAhead(line, navigation.alongM);
  if (!turn || line.route.kind === 'direct' || navigation.offM > OFF_ROUTE_M) return null;
  const isWithin = ({ leadS, leastM }: typeof DUE): boolean => turn.inM <= Math.max(leastM, leadS * speedMps);
  const { step } = turn;
  if (isWithin(DUE)) {
    const then =
      after && after.inM - turn.inM <= SOON_AFTER_M && after.step.type !== 'arrive'
        ? `, then ${asClause(after.step)}`
        : '';
    return { rank: 2 * turn.index + 1, text: asSpoken(step) + then };
  }
  // An early word so close to the turn would still be playing when the last one is due.
  if (!isWithin(EARLY) || isWithin({ leadS: 2 * DUE.leadS, leastM: 2 * DUE.leastM })) return null;
  return { rank: 2 * turn.index, text: `In ${speakDistance(turn.inM, units)}, ${asClause(step)}` };
}

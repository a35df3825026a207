import type { Manoeuvre } from '@convoy/core';
import { t, type Values } from './reader';

function head(headingDeg: number): string {
  const points = [
    t('Head north'),
    t('Head north-east'),
    t('Head east'),
    t('Head south-east'),
    t('Head south'),
    t('Head south-west'),
    t('Head west'),
    t('Head north-west'),
  ] as const;
  return points[Math.round(headingDeg / 45)] ?? points[0];
}

/** A driver looks for a signpost before a road's name. */
function wayOf({ name, roadNumber, signpost = '' }: Manoeuvre): Values {
  const road = [name, roadNumber].filter(Boolean).join(', ');
  return { by: signpost ? 'sign' : road ? 'road' : 'nothing', road, sign: signpost };
}

const TURNS: Record<NonNullable<Manoeuvre['modifier']>, (way: Values) => string> = {
  uturn: (way) => t('{by, select, sign {Turn around towards {sign}} other {Turn around}}', way),
  'sharp left': (way) =>
    t(
      '{by, select, road {Turn sharp left onto {road}} sign {Turn sharp left towards {sign}} other {Turn sharp left}}',
      way,
    ),
  left: (way) =>
    t('{by, select, road {Turn left onto {road}} sign {Turn left towards {sign}} other {Turn left}}', way),
  'slight left': (way) =>
    t('{by, select, road {Bear left onto {road}} sign {Bear left towards {sign}} other {Bear left}}', way),
  straight: (way) =>
    t(
      '{by, select, road {Continue on {road}} sign {Continue towards {sign}} other {Continue straight on}}',
      way,
    ),
  'slight right': (way) =>
    t('{by, select, road {Bear right onto {road}} sign {Bear right towards {sign}} other {Bear right}}', way),
  right: (way) =>
    t('{by, select, road {Turn right onto {road}} sign {Turn right towards {sign}} other {Turn right}}', way),
  'sharp right': (way) =>
    t(
      '{by, select, road {Turn sharp right onto {road}} sign {Turn sharp right towards {sign}} other {Turn sharp right}}',
      way,
    ),
};

const KEEPS = {
  left: (way: Values) =>
    t('{by, select, road {Keep left onto {road}} sign {Keep left towards {sign}} other {Keep left}}', way),
  right: (way: Values) =>
    t('{by, select, road {Keep right onto {road}} sign {Keep right towards {sign}} other {Keep right}}', way),
};

const SLIP_ROADS = {
  left: (way: Values) =>
    t(
      '{by, select, road {Take the slip road on the left onto {road}} sign {Take the slip road on the left towards {sign}} other {Take the slip road on the left}}',
      way,
    ),
  right: (way: Values) =>
    t(
      '{by, select, road {Take the slip road on the right onto {road}} sign {Take the slip road on the right towards {sign}} other {Take the slip road on the right}}',
      way,
    ),
};

const MOTORWAY_EXITS = {
  left: (way: Values) =>
    t(
      '{by, select, road {Take {exit} on the left onto {road}} sign {Take {exit} on the left towards {sign}} other {Take {exit} on the left}}',
      way,
    ),
  right: (way: Values) =>
    t(
      '{by, select, road {Take {exit} on the right onto {road}} sign {Take {exit} on the right towards {sign}} other {Take {exit} on the right}}',
      way,
    ),
};

function roundabout(way: Values, count: number | null, isInside: boolean): string {
  if (!count) return t('Enter the roundabout');
  const exit = t(
    '{count, selectordinal, one {the #st exit} two {the #nd exit} few {the #rd exit} other {the #th exit}}',
    { count },
  );
  return isInside
    ? t(
        '{by, select, road {Take {exit} onto {road}} sign {Take {exit} towards {sign}} other {Take {exit}}}',
        { ...way, exit },
      )
    : t(
        '{by, select, road {Enter the roundabout and take {exit} onto {road}} sign {Enter the roundabout and take {exit} towards {sign}} other {Enter the roundabout and take {exit}}}',
        { ...way, exit },
      );
}

/** What to do, to be read or spoken. Inside a roundabout, only its exit is left to say. */
export function describeManoeuvre(manoeuvre: Manoeuvre, { isInside = false } = {}): string {
  const { type, modifier, along, junctionNumber: number } = manoeuvre;
  const way = wayOf(manoeuvre);
  if (type === 'arrive') return manoeuvre.isLast ? t('Arrive at your destination') : t('Arrive at your stop');
  if (along === 'drawn line')
    return manoeuvre.isDrawn ? t('Follow the line: no road data here') : t('Follow the line');
  if (along === 'straight line' || type === 'depart') {
    const heading = head(manoeuvre.headingDeg);
    return way.road ? t('{heading} on {road}', { heading, road: way.road }) : heading;
  }
  if (manoeuvre.isFerry) return t('Take the ferry');
  if (type === 'roundabout' || type === 'rotary') return roundabout(way, manoeuvre.roundaboutExit, isInside);
  if (type === 'exit roundabout' || type === 'exit rotary')
    return t(
      '{by, select, road {Exit the roundabout onto {road}} sign {Exit the roundabout towards {sign}} other {Exit the roundabout}}',
      way,
    );
  if (type === 'merge')
    return t('{by, select, road {Merge onto {road}} sign {Merge towards {sign}} other {Merge}}', way);
  const side = modifier?.endsWith('left') ? 'left' : modifier?.endsWith('right') ? 'right' : null;
  if (side && type === 'fork') return KEEPS[side](way);
  if (side && type === 'on ramp') return SLIP_ROADS[side](way);
  if (side && type === 'off ramp')
    return MOTORWAY_EXITS[side]({ ...way, exit: number ? t('exit {number}', { number }) : t('the exit') });
  return TURNS[modifier ?? 'straight'](way);
}

import { describeTurn } from '@convoy/client';
import type { RouteStep, Turn, Units } from '@convoy/core';
import { type Length, measureApproach } from '@convoy/words';
import type * as AutoPlay from '@iternio/react-native-auto-play';

type Enums = Pick<typeof AutoPlay, 'ManeuverType' | 'TurnType' | 'TrafficSide'>;

export const CARD_COLOR = '#151A1F';
const UNIT_NAMES: Record<Length['unit'], AutoPlay.DistanceUnits> = {
  m: 'meters',
  ft: 'feet',
  km: 'kilometers',
  mi: 'miles',
};

const SYMBOLS: Record<NonNullable<RouteStep['modifier']> | 'arrive' | 'roundabout', number> = {
  uturn: require('../../../assets/turns/uturn.png'),
  'sharp left': require('../../../assets/turns/sharp-left.png'),
  left: require('../../../assets/turns/left.png'),
  'slight left': require('../../../assets/turns/slight-left.png'),
  straight: require('../../../assets/turns/straight.png'),
  'slight right': require('../../../assets/turns/slight-right.png'),
  right: require('../../../assets/turns/right.png'),
  'sharp right': require('../../../assets/turns/sharp-right.png'),
  roundabout: require('../../../assets/turns/roundabout.png'),
  arrive: require('../../../assets/turns/arrive.png'),
};

export function toEstimates(lengthM: number, durationS: number, units: Units): AutoPlay.TravelEstimates {
  const { amount, unit } = measureApproach(lengthM, units);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    distanceRemaining: { value: amount, unit: UNIT_NAMES[unit] },
    timeRemaining: { seconds: Math.round(durationS), timezone },
  };
}

export function toManeuver(
  { ManeuverType, TurnType, TrafficSide }: Enums,
  turn: Turn,
  speedMps: number,
  units: Units,
): AutoPlay.RoutingManeuver {
  const { step, index, inM } = turn;
  const isRoundabout = turn.roundabout !== null;
  const modifier = step.modifier ?? 'straight';
  const instruction = describeTurn(turn);
  const base = {
    type: 'routing' as const,
    // CarPlay redraws a card only when its id changes.
    id: `${index}:${instruction}`,
    travelEstimates: toEstimates(inM, inM / speedMps, units),
    trafficSide: TrafficSide.Right,
    attributedInstructionVariants: [{ text: instruction }, { text: step.name || instruction }],
    symbolImage: {
      type: 'asset' as const,
      image: SYMBOLS[step.type === 'arrive' ? 'arrive' : isRoundabout ? 'roundabout' : modifier],
    },
    cardBackgroundColor: CARD_COLOR,
  };
  if (step.type === 'arrive') return { ...base, maneuverType: ManeuverType.Arrive };
  if (isRoundabout)
    return { ...base, maneuverType: ManeuverType.Roundabout, exitNumber: step.roundaboutExit ?? 1 };
  if (modifier === 'straight') return { ...base, maneuverType: ManeuverType.Straight };
  const turnTypes = {
    uturn: TurnType.UTurnLeft,
    'sharp left': TurnType.SharpLeft,
    left: TurnType.NormalLeft,
    'slight left': TurnType.SlightLeft,
    'slight right': TurnType.SlightRight,
    right: TurnType.NormalRight,
    'sharp right': TurnType.SharpRight,
  };
  return { ...base, maneuverType: ManeuverType.Turn, turnType: turnTypes[modifier] };
}

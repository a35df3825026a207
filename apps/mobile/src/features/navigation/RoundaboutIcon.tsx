import { clamp, RADIANS_PER_DEGREE } from '@convoy/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

const CENTRE = 28;
const RING = 11;
const SHAFT = 19;
const TIP = 28;
/** Any further round and the arrow would cover the road that comes in. */
const WIDEST_DEG = 135;

/** A point this far from the centre, clockwise from straight ahead. */
function pointAt(radius: number, angleDeg: number): string {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return `${CENTRE + radius * Math.sin(angle)} ${CENTRE - radius * Math.cos(angle)}`;
}

interface Props {
  /** Clockwise from straight ahead. */
  exitDeg: number;
  isLeftHand: boolean;
  size: number;
  color: string;
}

/** A roundabout entered from below, with the way round it to the exit. */
export function RoundaboutIcon({ exitDeg, isLeftHand, size, color }: Props): ReactNode {
  const angleDeg = clamp(exitDeg, -WIDEST_DEG, WIDEST_DEG);
  const isOverHalf = isLeftHand ? angleDeg > 0 : angleDeg < 0;
  const arc = `A${RING} ${RING} 0 ${Number(isOverHalf)} ${Number(isLeftHand)} ${pointAt(RING, angleDeg)}`;
  return (
    <Svg
      aria-hidden
      testID="roundabout-icon"
      width={size}
      height={size}
      viewBox={`0 0 ${2 * CENTRE} ${2 * CENTRE}`}
    >
      <G fill="none" stroke={color} strokeWidth={6} strokeLinejoin="round">
        <Circle cx={CENTRE} cy={CENTRE} r={RING} opacity={0.3} />
        <Path d={`M${pointAt(TIP - 1, 180)} L${pointAt(RING, 180)} ${arc} L${pointAt(SHAFT, angleDeg)}`} />
      </G>
      <Path
        fill={color}
        d={`M${pointAt(TIP, angleDeg)} L${pointAt(SHAFT, angleDeg - 27)} L${pointAt(SHAFT, angleDeg + 27)} Z`}
      />
    </Svg>
  );
}

import type { PostedDrive } from '@convoy/contract';
import { decodePolyline } from '@convoy/core';
import { measureDistance, t } from '@convoy/words';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Polyline as SvgLine } from 'react-native-svg';
import { useUnits } from '@/data';
import { fitToBox } from '@/features/map/fit-to-box';
import { layout, Stat, useColors } from '@/ui';

const [WIDTH, HEIGHT, MARGIN] = [360, 200, 24];

/** A posted drive: its line alone, with no map under it. */
export function DriveTrace({ drive }: { drive: PostedDrive }): ReactNode {
  const [colors, units] = [useColors(), useUnits()];
  const paths = useMemo(() => drive.polylines.map(decodePolyline), [drive]);
  const toXy = fitToBox(paths.flat(), WIDTH, HEIGHT, MARGIN);
  return (
    <View style={{ backgroundColor: colors.surface }}>
      <View role="img" aria-label={t('The line of the drive')} style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {paths.map((path, index) => (
            <SvgLine
              key={index}
              points={path.map(toXy).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View style={[layout.padded, { paddingTop: 0 }]}>
        <Stat label={t('Drive|noun')} {...measureDistance(drive.distanceM, units)} />
      </View>
    </View>
  );
}

import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Eyebrow, Text, useColors } from '@/ui';

const PASS_ROAD = 'M-10 158H210c44 0 44-46 0-46H120c-44 0-44-46 0-46H250c30 0 36-44 70-44H420';
const CONTOURS = [
  'M-10 96C40 60 60 22 150 26S270 6 300-10',
  'M-10 58C30 34 40 0 90-10',
  'M250 190c30-30 20-80 70-96s60-20 100-26',
  'M300 190c14-24 20-52 50-62s40-10 70-14',
];
const CAR = 'M13 0-10 10-5 0-10-10Z';
/** Where each car is on the road, and which way it points; the leader is last. */
const CARS = [
  'translate(60 158)',
  'translate(150 158)',
  'translate(180 112) rotate(180)',
  'translate(150 66)',
  'translate(228 66)',
];

export function WelcomeHero(): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Svg aria-hidden width="100%" height={180} viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round">
          {CONTOURS.map((contour) => (
            <Path key={contour} d={contour} stroke={colors.outlineVariant} />
          ))}
          <Path d={PASS_ROAD} stroke={colors.surfaceVariant} strokeWidth={20} />
          <Path d={PASS_ROAD} stroke={colors.secondary} strokeWidth={5} />
        </G>
        {CARS.map((transform, index) => (
          <Path
            key={transform}
            d={CAR}
            transform={transform}
            fill={index === CARS.length - 1 ? colors.primary : colors.onSurface}
            stroke={colors.background}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <Eyebrow>{t('Car Convoy Social')}</Eyebrow>
      <Text role="heading" variant="displayMedium">
        {t('Drive together.')}
      </Text>
      <Text muted>{t('One route, one map, and nobody left behind.')}</Text>
    </View>
  );
}

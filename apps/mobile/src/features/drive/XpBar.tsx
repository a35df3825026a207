import { levelForXp, xpForLevel } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout, ProgressBar, SPACE, Tag, Text } from '@/ui';

const FILL_STEPS = 30;
const FILL_STEP_MS = 30;

/** The level and the way to the next. With `fromXp`, it fills from there. */
export function XpBar({ xp, fromXp = xp }: { xp: number; fromXp?: number }): ReactNode {
  const [step, setStep] = useState(0);
  const isFilling = fromXp !== xp && step < FILL_STEPS;
  useEffect(() => {
    if (!isFilling) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && setStep(FILL_STEPS));
    const timer = setInterval(() => setStep((before) => Math.min(FILL_STEPS, before + 1)), FILL_STEP_MS);
    return () => clearInterval(timer);
  }, [isFilling]);
  const shownXp = Math.round(fromXp + ((xp - fromXp) * step) / FILL_STEPS);
  const level = levelForXp(shownXp);
  const [floorXp, nextXp] = [xpForLevel(level), xpForLevel(level + 1)];
  return (
    <View style={styles.bar}>
      <View style={layout.row}>
        <Text variant="headlineSmall">{t('Level {level}', { level })}</Text>
        {level > levelForXp(fromXp) && <Tag icon="chevron-double-up" label={t('Level up')} color="primary" />}
        <Text variant="bodySmall" muted style={[layout.fill, styles.count]}>
          {t('{xp, number} / {nextXp, number} XP', { xp: shownXp, nextXp })}
        </Text>
      </View>
      <ProgressBar
        label={t('XP towards the next level')}
        fraction={(shownXp - floorXp) / (nextXp - floorXp)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACE.s }, count: { textAlign: 'right' } });

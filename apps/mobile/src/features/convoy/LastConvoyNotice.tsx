import { describeEnding } from '@convoy/client';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { Notice } from '@/ui';

/** Says that the convoy is over and offers its Summary, until that has been seen. */
export function LastConvoyNotice(): ReactNode {
  const { lastConvoy, phase } = useStore(driver.drive.state);
  return (
    lastConvoy && (
      <Notice
        icon="flag-checkered"
        title={lastConvoy.name}
        message={describeEnding(lastConvoy.ending, phase === 'alone')}
        action={{ label: t('Summary'), onPress: () => router.navigate(`/convoys/${lastConvoy.id}`) }}
      />
    )
  );
}

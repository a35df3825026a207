import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { unlockForDrive, useNeedsTap } from '@/platform/unlock';
import { Button } from '@/ui';

/** After a reload a browser stays silent, and lets the screen sleep, until it is tapped. */
export function TapForSound(): ReactNode {
  return useNeedsTap() ? (
    <Button isLarge icon="volume-off" label={t('Tap for sound')} onPress={unlockForDrive} />
  ) : null;
}

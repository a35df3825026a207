import type { DriveCard } from '@convoy/contract';
import { type DriveStats, FEET_PER_METRE, MIN_DRIVE_M, MIN_DRIVE_S, type Units } from '@convoy/core';
import { t } from '@convoy/words';
import { formatClock, formatDay } from '@/ui';

export function nameOf({ convoyName, startedAt }: Pick<DriveCard, 'convoyName' | 'startedAt'>): string {
  if (convoyName !== null) return convoyName;
  const hour = new Date(startedAt).getHours();
  if (hour < 5 || hour >= 22) return t('Night drive');
  if (hour < 12) return t('Morning drive');
  return hour < 18 ? t('Afternoon drive') : t('Evening drive');
}

export function startOf({ startedAt }: Pick<DriveCard, 'startedAt'>): string {
  return t('{day}, {time}', { day: formatDay(startedAt), time: formatClock(startedAt) });
}

/** Names the limit that was missed, in a unit small enough that the drive never rounds up to it. */
export function explainTooShort({ distanceM, durationS }: DriveStats, units: Units): string {
  if (distanceM >= MIN_DRIVE_M)
    return t('A drive is saved once it lasts {least} s. This one lasted {duration} s.', {
      least: MIN_DRIVE_S,
      duration: durationS,
    });
  return units === 'km'
    ? t('A drive is saved once it reaches {least} m. This one was {length} m.', {
        least: MIN_DRIVE_M,
        length: distanceM,
      })
    : t('A drive is saved once it reaches {least} ft. This one was {length} ft.', {
        least: Math.round(MIN_DRIVE_M * FEET_PER_METRE),
        length: Math.round(distanceM * FEET_PER_METRE),
      });
}

import type { DriveCard } from '@convoy/contract';
import { formatClock, formatDay } from '@/ui';

export function nameOf({ convoyName, startedAt }: Pick<DriveCard, 'convoyName' | 'startedAt'>): string {
  const hour = new Date(startedAt).getHours();
  const part = hour < 5 || hour >= 22 ? 'Night' : hour < 12 ? 'Morning' : hour < 18 ? 'Afternoon' : 'Evening';
  return convoyName ?? `${part} drive`;
}

export function startOf({ startedAt }: Pick<DriveCard, 'startedAt'>): string {
  return `${formatDay(startedAt)}, ${formatClock(startedAt)}`;
}

import type { Convoy, ConvoyCard, ConvoyMember } from '@convoy/contract';
import { formatClock, formatDay, plural } from '@/ui';

export function describeConvoy({ state, destName, scheduledAt, endedAt, memberCount }: ConvoyCard): string {
  const when =
    state === 'active'
      ? 'Under way'
      : endedAt
        ? formatDay(endedAt)
        : scheduledAt
          ? `${formatDay(scheduledAt)}, ${formatClock(scheduledAt)}`
          : 'In the lobby';
  return `${when} · to ${destName} · ${plural(memberCount, 'member')}`;
}

export function roleWordOf({ leaderId, sweepId }: Convoy, { userId, isPassenger }: ConvoyMember): string {
  return [userId === leaderId && 'Leader', userId === sweepId && 'Sweep', isPassenger && 'Passenger']
    .filter(Boolean)
    .join(', ');
}

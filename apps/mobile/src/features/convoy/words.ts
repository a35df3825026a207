import type { Convoy, ConvoyCard, ConvoyMember } from '@convoy/contract';
import { t } from '@convoy/words';
import { formatClock, formatDay } from '@/ui';

export function describeConvoy({ state, destName, scheduledAt, endedAt, memberCount }: ConvoyCard): string {
  const when =
    state === 'active'
      ? t('Under way')
      : endedAt
        ? formatDay(endedAt)
        : scheduledAt
          ? `${formatDay(scheduledAt)}, ${formatClock(scheduledAt)}`
          : t('In the lobby');
  return t('{when} · to {destName} · {memberCount, plural, one {# member} other {# members}}', {
    when,
    destName,
    memberCount,
  });
}

export function roleWordOf({ leaderId, sweepId }: Convoy, { userId, isPassenger }: ConvoyMember): string {
  return [userId === leaderId && t('Leader'), userId === sweepId && t('Sweep'), isPassenger && t('Passenger')]
    .filter(Boolean)
    .join(', ');
}

import type { Convoy } from '@convoy/contract';
import type { RouteLine } from '@convoy/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { Readings } from '@/features/navigation/Readings';
import { formatClock } from '@/ui';
import { ConvoyRail } from './ConvoyRail';
import { ConvoyStrip } from './ConvoyStrip';
import { Outlook } from './Outlook';
import { useIsOwnDrive } from './use-convoy';

/** Below this, an upright phone has no room for both the cars to watch and the strip. */
const TALL_FROM = 700;

/** How the convoy stands, on Convoy Live and the car display. */
export function RunPanel({ convoy, planLine }: { convoy: Convoy; planLine: RouteLine | null }): ReactNode {
  const channel = driver.convoy.channel(convoy.id);
  const [{ id: userId }, { width, height }] = [useUser(), useWindowDimensions()];
  const isInCharge = useIsOwnDrive(convoy) && [convoy.leaderId, convoy.sweepId].includes(userId);
  const groupArrivalAt = useStore(channel.group, ({ arrivalAt }) =>
    arrivalAt === null ? null : formatClock(arrivalAt),
  );
  // A car that never shares must not cost the leader the strip for the whole run.
  const hasTrouble = useStore(driver.runDay.state, ({ outlook }) =>
    Boolean(outlook?.concerns.some(({ kind }) => kind !== 'not-sharing')),
  );
  const isCrowded = isInCharge && hasTrouble && width < height && height < TALL_FROM;
  return (
    <View>
      {isInCharge && <Outlook convoy={convoy} />}
      <Readings groupArrivalAt={groupArrivalAt} />
      {isCrowded ? (
        <ConvoyRail {...{ channel, planLine }} />
      ) : (
        convoy.role !== 'waiting' && <ConvoyStrip {...{ convoy, planLine }} />
      )}
    </View>
  );
}

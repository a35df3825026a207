import { LiveConvoys } from './rooms/live-convoys';
import { Rooms } from './rooms/rooms';
import type { Devices } from '../../live/devices';
import type { Infrastructure } from '../../infrastructure';
import type { Accounts } from '../account/accounts';
import type { Sessions } from '../account/sessions';
import { ConvoyAlerts } from './alerts';
import { ConvoyCodes } from './codes';
import { DriveHolds } from './drive-holds';
import { ConvoyHooks } from './hooks';
import { ConvoyInvites } from './invites';
import { ConvoyLifecycle } from './lifecycle';
import { ConvoyLists } from './lists';
import { ConvoyMembership } from './membership';
import { ConvoyPlans } from './plans';
import { Rosters } from './rosters';
import { ConvoyStops } from './stops';

interface Dependencies extends Infrastructure {
  accounts: Accounts;
  sessions: Sessions;
  devices: Devices;
}

export type ConvoyServices = ReturnType<typeof createConvoyServices>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `ConvoyServices` is derived from it
export function createConvoyServices(outside: Dependencies) {
  const hooks = new ConvoyHooks();
  const rosters = new Rosters(outside);
  const deps = { ...outside, hooks, rosters, codes: new ConvoyCodes(outside) };
  const lifecycle = new ConvoyLifecycle(deps);
  const invites = new ConvoyInvites(deps);
  const holds = new DriveHolds(deps);
  const rooms = new Rooms(deps);
  const stops = new ConvoyStops(deps);
  const alerts = new ConvoyAlerts({ ...deps, rooms, stops });
  return {
    hooks,
    rosters,
    lifecycle,
    invites,
    holds,
    plans: new ConvoyPlans(deps),
    membership: new ConvoyMembership({ ...deps, invites, lifecycle }),
    lists: new ConvoyLists({ ...deps, invites }),
    stops,
    alerts,
    live: new LiveConvoys({ ...deps, rooms, holds, alerts }),
  };
}

import { MediaAccess } from './access/media';
import { Accounts } from './features/account/accounts';
import { Auth } from './features/account/auth';
import { DataExport } from './features/account/data-export';
import { OneTimeCodes } from './features/account/one-time-codes';
import { Sessions } from './features/account/sessions';
import { createConvoyServices } from './features/convoys/convoy-services';
import { MediaFiles } from './features/media/media-files';
import { MediaLibrary } from './features/media/media-library';
import { Uploads } from './features/media/uploads';
import { Notifications } from './features/notifications/notifications';
import { PushTokens } from './features/notifications/push-tokens';
import { Pushes } from './features/notifications/pushes';
import { PostalTables } from './geo/postal/postal-tables';
import { WorldTowns } from './geo/world-towns';
import { Devices } from './live/devices';
import { Gateway } from './live/gateway';
import type { Infrastructure } from './runtime/infrastructure';

export type Services = ReturnType<typeof createServices>;

/** The one place where features are wired together. A service can use only those above it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Services` is derived from it
export function createServices(infrastructure: Infrastructure) {
  const postal = new PostalTables(infrastructure.settings.DATA_DIR);
  const sessions = new Sessions(infrastructure);
  const accounts = new Accounts({ ...infrastructure, postal, sessions });
  const auth = new Auth({ ...infrastructure, accounts, sessions, codes: new OneTimeCodes(infrastructure) });
  const dataExport = new DataExport({ accounts });
  const mediaFiles = new MediaFiles(infrastructure.settings.DATA_DIR);
  const mediaAccess = new MediaAccess(infrastructure);
  const media = new MediaLibrary({ ...infrastructure, accounts, dataExport, files: mediaFiles });
  const uploads = new Uploads({ ...infrastructure, files: mediaFiles });
  const pushTokens = new PushTokens(infrastructure);
  const pushes = new Pushes({ ...infrastructure, pushTokens });
  const notifications = new Notifications({ ...infrastructure, pushes });
  const devices = new Devices({ ...infrastructure, sessions });
  const convoys = createConvoyServices({ ...infrastructure, accounts, sessions, devices, dataExport });
  const gateway = new Gateway({ ...infrastructure, devices, channels: new Map([['convoy', convoys.live]]) });

  return {
    accounts,
    auth,
    dataExport,
    media,
    mediaAccess,
    mediaFiles,
    notifications,
    convoys,
    devices,
    gateway,
    postal,
    pushTokens,
    sessions,
    towns: new WorldTowns(),
    uploads,
  };
}

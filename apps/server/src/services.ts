import { Accounts } from './features/account/accounts';
import { Auth } from './features/account/auth';
import { OneTimeCodes } from './features/account/one-time-codes';
import { Sessions } from './features/account/sessions';
import { Notifications } from './features/notifications/notifications';
import { PushTokens } from './features/notifications/push-tokens';
import { Pushes } from './features/notifications/pushes';
import { PostalTables } from './geo/postal/postal-tables';
import type { Infrastructure } from './runtime/infrastructure';

export type Services = ReturnType<typeof createServices>;

/** The one place where features are wired together. A service can use only those above it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Services` is derived from it
export function createServices(infrastructure: Infrastructure) {
  const postal = new PostalTables(infrastructure.settings.DATA_DIR);
  const sessions = new Sessions(infrastructure);
  const accounts = new Accounts({ ...infrastructure, postal, sessions });
  const auth = new Auth({ ...infrastructure, accounts, sessions, codes: new OneTimeCodes(infrastructure) });
  const pushTokens = new PushTokens(infrastructure);
  const pushes = new Pushes({ ...infrastructure, pushTokens });
  const notifications = new Notifications({ ...infrastructure, pushes });

  return {
    accounts,
    auth,
    notifications,
    postal,
    pushTokens,
    sessions,
  };
}

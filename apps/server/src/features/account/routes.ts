import { anyone, signedIn } from '../../http/endpoints';
import { toUser } from './accounts';

export const authRoutes = {
  signUp: anyone.auth.signUp.handler(({ input, context: { services, address } }) =>
    services.auth.signUp(input.email, input.password, address),
  ),
  signIn: anyone.auth.signIn.handler(({ input, context: { services, address } }) =>
    services.auth.signIn(input.email, input.password, address),
  ),
  requestCode: anyone.auth.requestCode.handler(({ input, context: { services, address } }) =>
    services.auth.requestCode(input.email, address),
  ),
  signInWithCode: anyone.auth.signInWithCode.handler(({ input, context: { services, address } }) =>
    services.auth.signInWithCode(input.email, input.code, address),
  ),
  resetPassword: anyone.auth.resetPassword.handler(({ input, context: { services, address } }) =>
    services.auth.resetPassword(input.email, input.code, input.password, address),
  ),
  deleteAccount: anyone.auth.deleteAccount.handler(({ input, context: { services, address } }) =>
    services.auth.deleteAccount(input.email, input.code, address),
  ),
  verifyEmail: signedIn.auth.verifyEmail.handler(({ input, context: { services, caller, address } }) =>
    services.auth.verifyEmail(caller, input.code, address),
  ),
  changePassword: signedIn.auth.changePassword.handler(({ input, context: { services, caller, address } }) =>
    services.auth.changePassword(caller, input.password, input.currentPassword ?? '', address),
  ),
  changeEmail: signedIn.auth.changeEmail.handler(({ input, context: { services, caller, address } }) =>
    services.auth.changeEmail(caller, input, address),
  ),
  signOut: signedIn.auth.signOut.handler(({ context: { services, caller } }) =>
    services.sessions.end(caller.sessionId),
  ),
};

export const accountRoutes = {
  get: signedIn.account.get.handler(({ context: { services, caller } }) =>
    services.accounts.get(caller.userId).then(toUser),
  ),
  update: signedIn.account.update.handler(({ input, context: { services, caller } }) =>
    services.accounts.update(caller.userId, input).then(toUser),
  ),
  exportLink: signedIn.account.exportLink.handler(({ context: { services, caller } }) =>
    services.exportLinks.create(caller),
  ),
  delete: signedIn.account.delete.handler(({ context: { services, caller } }) =>
    services.accounts.delete(caller.userId),
  ),
};

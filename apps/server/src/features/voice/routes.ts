import { signedIn } from '../../http/endpoints';

export const voiceRoutes = {
  token: signedIn.voice.token.handler(({ input, context: { services, caller } }) =>
    services.voice.issueToken(caller, input.id),
  ),
};

import { defineWalk } from './walk';

export default defineWalk({
  scene: async (server) => ({ roles: { stranger: await server.signUp() } }),
  cases: {
    'GET //healthz': { allowed: 'anyone' },
    // The test server names no phone app.
    'GET //.well-known/apple-app-site-association': { allowed: 'anyone', allowedStatus: 404 },
    'GET //.well-known/assetlinks.json': { allowed: 'anyone', allowedStatus: 404 },
    // A socket signs in with its first frame, and these are plain requests.
    'GET /live': { allowed: 'anyone', allowedStatus: 400 },
    'GET /voice': { allowed: 'anyone', allowedStatus: 400 },
    'GET /openapi.json': { allowed: 'anyone' },
    'GET /countries': { allowed: 'anyone' },
    'GET /postal/{country}/{postal}': {
      allowed: 'anyone',
      input: () => ({ country: 'US', postal: '90210' }),
    },
  },
});

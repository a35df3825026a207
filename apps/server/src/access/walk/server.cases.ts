import { defineWalk } from './walk';

export default defineWalk({
  scene: async (server) => ({ roles: { stranger: await server.signUp() } }),
  cases: {
    'GET //healthz': { allowed: 'anyone' },
    // The test server names no phone app.
    'GET //.well-known/apple-app-site-association': { allowed: 'anyone', allowedStatus: 404 },
    'GET //.well-known/assetlinks.json': { allowed: 'anyone', allowedStatus: 404 },
    'GET /openapi.json': { allowed: 'anyone' },
    'GET /countries': { allowed: 'anyone' },
    'GET /postal/{country}/{postal}': {
      allowed: 'anyone',
      input: () => ({ country: 'US', postal: '90210' }),
    },
  },
});

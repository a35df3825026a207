import { defineWalk } from './walk';

export default defineWalk({
  scene: async (server) => ({ roles: { driver: await server.signUp() } }),
  cases: {
    'GET /places': { allowed: 'signed in', input: () => ({ q: '46,8' }) },
    'POST /routes': {
      allowed: 'signed in',
      input: () => ({ from: { lat: 46, lon: 8 }, to: { lat: 47, lon: 8 } }),
    },
  },
});

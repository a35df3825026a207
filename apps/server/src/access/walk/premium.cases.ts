import { defineWalk } from './walk';

// This server has no store, which is all that an allowed caller is told.
export default defineWalk({
  scene: async (server) => ({ roles: { driver: await server.signUp() } }),
  cases: {
    'GET /premium': { allowed: 'signed in' },
    'POST /premium/purchases': {
      allowed: 'signed in',
      allowedStatus: 409,
      input: () => ({ store: 'apple', receipt: 'x' }),
    },
    'POST /premium/apple': { allowed: 'anyone', allowedStatus: 409, input: () => ({ signedPayload: 'x' }) },
    'POST /premium/google': {
      allowed: 'anyone',
      allowedStatus: 409,
      input: () => ({ message: { data: 'x' } }),
    },
  },
});

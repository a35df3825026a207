import { randomUUID } from 'node:crypto';
import { newPushToken } from '../../../test/push-service';
import { webPushService } from '../../../test/web-push-service';
import { defineWalk } from './walk';

export default defineWalk({
  scene: async (server) => ({ roles: { owner: await server.signUp() } }),
  cases: {
    'GET /notifications': { allowed: 'signed in' },
    'GET /notifications/unread': { allowed: 'signed in' },
    'POST /notifications/read': { allowed: 'signed in' },
    'POST /notifications/{id}/read': { allowed: 'signed in', input: () => ({ id: randomUUID() }) },
    'GET /me/notification-toggles': { allowed: 'signed in' },
    'PUT /me/notification-toggles/{topic}': {
      allowed: 'signed in',
      input: () => ({ topic: 'messages', isOn: false }),
    },
    'PUT /me/push-token': { allowed: 'signed in', input: () => ({ token: newPushToken() }) },
    'GET /notifications/web-push-key': { allowed: 'signed in' },
    'PUT /me/web-push': { allowed: 'signed in', input: () => webPushService.subscribe('').subscription },
    'DELETE /me/push-token': { allowed: 'signed in' },
  },
});

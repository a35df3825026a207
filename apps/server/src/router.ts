import { accountRoutes, authRoutes } from './features/account/routes';
import { chatRoutes } from './features/chat/routes';
import { clubRoutes } from './features/clubs/routes';
import { convoyRoutes } from './features/convoys/routes';
import { driveRoutes } from './features/drives/routes';
import { eventRoutes } from './features/events/routes';
import { postRoutes } from './features/feed/routes';
import { garageRoutes } from './features/garage/routes';
import { reportRoutes } from './features/moderation/routes';
import { savedRouteRoutes } from './features/navigation/routes';
import { notificationRoutes } from './features/notifications/routes';
import { peopleRoutes } from './features/people/routes';
import { premiumRoutes } from './features/premium/routes';
import { watchRoutes } from './features/watch/routes';
import { postalRoutes } from './geo/postal/routes';
import { geoRoutes } from './geo/routes';
import { voiceRoutes } from './features/voice/routes';
import type { ApiRouter } from './http/endpoints';

export const router: ApiRouter = {
  account: accountRoutes,
  auth: authRoutes,
  notifications: notificationRoutes,
  convoys: convoyRoutes,
  geo: geoRoutes,
  chat: chatRoutes,
  clubs: clubRoutes,
  events: eventRoutes,
  garage: garageRoutes,
  people: peopleRoutes,
  posts: postRoutes,
  premium: premiumRoutes,
  reports: reportRoutes,
  voice: voiceRoutes,
  watch: watchRoutes,
  drives: driveRoutes,
  savedRoutes: savedRouteRoutes,
  postal: postalRoutes,
};

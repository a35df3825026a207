import { accountContract, authContract } from './account';
import { chatContract } from './chat';
import { clubsContract } from './clubs';
import { convoysContract } from './convoys';
import { drivesContract } from './drives';
import { eventsContract } from './events';
import { garageContract } from './garage';
import { geoContract, savedRoutesContract } from './geo';
import { notificationsContract } from './notifications';
import { peopleContract } from './people';
import { postalContract } from './postal';
import { postsContract } from './posts';
import { premiumContract } from './premium';
import { reportsContract } from './reports';
import { voiceContract } from './voice';
import { watchContract } from './watch';

export const API_PREFIX = '/api/v1';

/** Every JSON endpoint. The server implements it and the client is typed from it. */
export const contract = {
  account: accountContract,
  auth: authContract,
  notifications: notificationsContract,
  convoys: convoysContract,
  geo: geoContract,
  chat: chatContract,
  clubs: clubsContract,
  events: eventsContract,
  garage: garageContract,
  people: peopleContract,
  posts: postsContract,
  premium: premiumContract,
  reports: reportsContract,
  voice: voiceContract,
  watch: watchContract,
  drives: drivesContract,
  savedRoutes: savedRoutesContract,
  postal: postalContract,
};

export type Contract = typeof contract;

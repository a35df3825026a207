import { accountContract, authContract } from './account';
import { notificationsContract } from './notifications';
import { convoysContract } from './convoys';
import { geoContract } from './geo';
import { postalContract } from './postal';

export const API_PREFIX = '/api/v1';

/** Every JSON endpoint. The server implements it and the client is typed from it. */
export const contract = {
  account: accountContract,
  auth: authContract,
  notifications: notificationsContract,
  convoys: convoysContract,
  geo: geoContract,
  postal: postalContract,
};

export type Contract = typeof contract;

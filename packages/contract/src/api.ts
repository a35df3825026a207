import { accountContract, authContract } from './account';
import { notificationsContract } from './notifications';
import { postalContract } from './postal';

export const API_PREFIX = '/api/v1';

/** Every JSON endpoint. The server implements it and the client is typed from it. */
export const contract = {
  account: accountContract,
  auth: authContract,
  notifications: notificationsContract,
  postal: postalContract,
};

export type Contract = typeof contract;

import { accountContract, authContract } from './account';
import { postalContract } from './postal';

export const API_PREFIX = '/api/v1';

/** Every JSON endpoint. The server implements it and the client is typed from it. */
export const contract = {
  account: accountContract,
  auth: authContract,
  postal: postalContract,
};

export type Contract = typeof contract;

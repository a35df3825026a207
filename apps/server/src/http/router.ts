import type { Contract } from '@convoy/contract';
import type { Router } from '@orpc/server';
import { accountRoutes, authRoutes } from '../features/account/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { convoyRoutes } from '../features/convoys/routes';
import { geoRoutes } from '../geo/routes';
import { postalRoutes } from '../geo/postal/routes';
import type { RequestContext } from './endpoints';

export const router: Router<Contract, RequestContext> = {
  account: accountRoutes,
  auth: authRoutes,
  notifications: notificationRoutes,
  convoys: convoyRoutes,
  geo: geoRoutes,
  postal: postalRoutes,
};

import {authRoutes} from './auth/routes';
import {countRoutes} from './counts/routes';
import {dashboardRoutes} from './dashboard/routes';
import {deliveryRoutes} from './delivery/routes';
import {deviceRoutes} from './devices/routes';
import {financeRoutes} from './finance/routes';
import {healthRoute} from './http/health';
import type {App} from './http/types';
import {setUpNotifications} from './notifications/setup';
import {officeRoutes} from './office/routes';
import {orderRoutes} from './orders/routes';
import {photoRoutes} from './photos/routes';
import {productRoutes} from './products/routes';
import {receivingRoutes} from './receiving/routes';

/** Each adds its routes and hooks, in a Fastify scope of its own. */
export const MODULES: readonly ((app: App) => void | Promise<void>)[] = [
  healthRoute,
  authRoutes,
  orderRoutes,
  deliveryRoutes,
  photoRoutes,
  productRoutes,
  countRoutes,
  receivingRoutes,
  dashboardRoutes,
  financeRoutes,
  deviceRoutes,
  setUpNotifications,
  officeRoutes,
];

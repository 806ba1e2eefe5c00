import {authRoutes} from './auth/routes';
import {healthRoute} from './http/health';
import type {App} from './http/types';
import {officeRoutes} from './office/routes';
import {orderRoutes} from './orders/routes';

/** Each adds its routes and hooks, in a Fastify scope of its own. */
export const MODULES: readonly ((app: App) => void | Promise<void>)[] = [
  healthRoute,
  authRoutes,
  orderRoutes,
  officeRoutes,
];

import {authRoutes} from './auth';
import {countRoutes} from './counts';
import {dashboardRoutes} from './dashboard';
import {deliveryRoutes} from './delivery';
import {financeRoutes} from './finance';
import {notificationRoutes} from './notifications';
import {orderRoutes} from './orders';
import {productRoutes} from './products';
import {receivingRoutes} from './receiving';

/**
 * By method and path. `needs` lists permissions of which any will do: none for
 * whoever is signed in, and null for anyone. `answer` gets
 * `{world, user, token, params, query, body}`.
 */
export const ROUTES = {
  ...authRoutes,
  ...countRoutes,
  ...dashboardRoutes,
  ...deliveryRoutes,
  ...financeRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...productRoutes,
  ...receivingRoutes,
};

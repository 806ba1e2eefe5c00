import type {LinkingOptions} from '@react-navigation/native';
import type {StackRoutes} from './routes';

/** Ids key the caches, so whatever a link holds is brought to an id's alphabet. */
const parse = {
  id: (text: string): string => text.toLowerCase().replace(/[^\da-f]/g, '-'),
};

/** The same paths serve a browser and `warehousefieldsales://app/…` on a phone. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['warehousefieldsales://'],
  config: {
    path: 'app',
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Tabs: {
        screens: {
          Home: 'home',
          Orders: 'orders',
          Driver: 'driver',
          Receiving: 'receiving',
          Count: 'count',
          Lookup: 'lookup/:productId?',
          Finance: 'finance',
          Settings: 'settings',
        },
      },
      TileList: 'home/:tile',
      Purchase: {path: 'receiving/:id', parse},
      OrderDetail: {path: 'orders/:id', parse},
      Delivery: {path: 'driver/:id', parse},
      Counter: {path: 'count/:id', parse},
      UnsavedCounts: 'count/unsaved',
    },
  },
};

import type {Permission} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type {ComponentType} from 'react';
import {LookupScreen} from '../screens/Lookup/LookupScreen';
import {OrderListScreen} from '../screens/Orders/OrderListScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import type {TabRoutes} from './routes';

export interface Module {
  name: keyof TabRoutes;
  icon: LucideIcon;
  needs: Permission | null;
  screen: ComponentType;
}

/** In the bar's order: Home, Orders, Driver, Receiving, Count, Lookup, Finance, Settings. */
export const MODULES: Module[] = [
  {
    name: 'Orders',
    icon: ClipboardList,
    needs: 'orders',
    screen: OrderListScreen,
  },
  {name: 'Lookup', icon: Search, needs: 'lookup', screen: LookupScreen},
  {name: 'Settings', icon: Settings, needs: null, screen: SettingsScreen},
];

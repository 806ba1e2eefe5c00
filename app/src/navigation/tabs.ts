import type {Permission} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Tally from 'lucide-react-native/icons/tally-5';
import Truck from 'lucide-react-native/icons/truck';
import type {ComponentType} from 'react';
import {CountScreen} from '../screens/Count/CountScreen';
import {DriverScreen} from '../screens/Driver/DriverScreen';
import {FinanceScreen} from '../screens/Finance/FinanceScreen';
import {DashboardScreen} from '../screens/Home/DashboardScreen';
import {LookupScreen} from '../screens/Lookup/LookupScreen';
import {OrderListScreen} from '../screens/Orders/OrderListScreen';
import {AwaitedScreen} from '../screens/Receiving/AwaitedScreen';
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
  {name: 'Home', icon: House, needs: 'dashboard', screen: DashboardScreen},
  {
    name: 'Orders',
    icon: ClipboardList,
    needs: 'orders',
    screen: OrderListScreen,
  },
  {name: 'Driver', icon: Truck, needs: 'delivery', screen: DriverScreen},
  {
    name: 'Receiving',
    icon: PackageOpen,
    needs: 'receiving',
    screen: AwaitedScreen,
  },
  {name: 'Count', icon: Tally, needs: 'count', screen: CountScreen},
  {name: 'Lookup', icon: Search, needs: 'lookup', screen: LookupScreen},
  {name: 'Finance', icon: ChartColumn, needs: 'finance', screen: FinanceScreen},
  {name: 'Settings', icon: Settings, needs: null, screen: SettingsScreen},
];

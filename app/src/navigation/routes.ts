import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DashboardTile} from '@wfs/domain';

export type TabRoutes = {
  Home: undefined;
  Orders: undefined;
  Driver: undefined;
  Receiving: undefined;
  Count: undefined;
  Lookup: {productId?: string; variantId?: string} | undefined;
  Finance: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TileList: {tile: DashboardTile};
  Purchase: {id: string};
  OrderDetail: {id: string};
  Delivery: {id: string};
  Counter: {id: string; variantId?: string};
  UnsavedCounts: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

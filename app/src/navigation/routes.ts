import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Orders: undefined;
  Lookup: {productId?: string; variantId?: string} | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OrderDetail: {id: string};
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

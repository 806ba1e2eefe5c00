import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Notifications} from '../components/Notifications/Notifications';
import {palette} from '../constants/theme';
import {SignInScreen} from '../screens/Auth/SignInScreen';
import {CounterScreen} from '../screens/Count/CounterScreen';
import {UnsavedCountsScreen} from '../screens/Count/UnsavedCountsScreen';
import {DeliveryScreen} from '../screens/Driver/DeliveryScreen';
import {TileListScreen} from '../screens/Home/TileListScreen';
import {OrderScreen} from '../screens/Orders/OrderScreen';
import {PurchaseScreen} from '../screens/Receiving/PurchaseScreen';
import {useSelect} from '../store/hooks';
import {linking} from './linking';
import {restingLayout} from './restingLayout';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Root = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: palette.page},
};

/** A link to another record opens a screen of its own, with none of this one's state. */
const byRecord = ({params}: {params: {id: string}}): string => params.id;

export function RootNavigator(): ReactElement | null {
  const phase = useSelect(state => state.auth.phase);
  if (phase === 'starting') {
    return null;
  }
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Root.Navigator
        // A link that was opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenLayout={restingLayout}
        screenOptions={{headerShown: false}}>
        {phase === 'signed_in' ? (
          <>
            <Root.Screen name="Tabs" component={TabNavigator} />
            <Root.Screen
              name="OrderDetail"
              component={OrderScreen}
              getId={byRecord}
            />
            <Root.Screen name="TileList" component={TileListScreen} />
            <Root.Screen
              name="Purchase"
              component={PurchaseScreen}
              getId={byRecord}
            />
            <Root.Screen
              name="Delivery"
              component={DeliveryScreen}
              getId={byRecord}
            />
            <Root.Screen
              name="Counter"
              component={CounterScreen}
              getId={byRecord}
            />
            <Root.Screen name="UnsavedCounts" component={UnsavedCountsScreen} />
          </>
        ) : (
          <Root.Screen name="SignIn" component={SignInScreen} />
        )}
      </Root.Navigator>
      {phase === 'signed_in' && <Notifications />}
    </NavigationContainer>
  );
}

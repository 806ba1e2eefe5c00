import {
  CommonActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {TabRoutes} from './routes';

/** Goes to a tab from anywhere. Without `pop`, a second set of tabs would open on top. */
export function toTab(
  tab: NavigatorScreenParams<TabRoutes>,
): CommonActions.Action {
  return CommonActions.navigate('Tabs', tab, {pop: true});
}

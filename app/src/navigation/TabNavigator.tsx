import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {can} from '@wfs/domain';
import type {ReactElement} from 'react';
import {useSession} from '../hooks/useSession';
import {ModuleBar} from './ModuleBar';
import {restingLayout} from './restingLayout';
import type {TabRoutes} from './routes';
import {MODULES} from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

const drawBar = (props: BottomTabBarProps): ReactElement => (
  <ModuleBar {...props} />
);

export function TabNavigator(): ReactElement {
  const {user} = useSession();
  return (
    <Tabs.Navigator
      tabBar={drawBar}
      screenLayout={restingLayout}
      screenOptions={{headerShown: false}}>
      {MODULES.filter(({needs}) => needs === null || can(user, needs)).map(
        ({name, screen}) => (
          <Tabs.Screen key={name} name={name} component={screen} />
        ),
      )}
    </Tabs.Navigator>
  );
}

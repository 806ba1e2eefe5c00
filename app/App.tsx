import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Toasts} from './src/components/ui/Toasts';
import {RootNavigator} from './src/navigation/RootNavigator';
import {services} from './src/store/services';
import {startApp} from './src/store/startApp';

export default function App(): ReactElement {
  const [app] = useState(() => startApp(services));
  useEffect(() => app.stop, [app]);

  return (
    <Provider store={app.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <RootNavigator />
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';
import {keepAppOffline} from './offline';
import {quickenTaps} from './quickTaps';
import {keepTabOrder} from './tabOrder';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
});

keepTabOrder();
quickenTaps();
// Otherwise a screen that is first to use a weight opens without that text.
document.fonts.forEach(font => font.load());

// Browsers offer service workers only over HTTPS and on localhost.
if (!__DEV__ && 'serviceWorker' in navigator) {
  keepAppOffline(navigator.serviceWorker);
}

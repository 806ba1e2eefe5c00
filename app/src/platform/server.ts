import {Platform} from 'react-native';

// Babel replaces this setting with its value: see babel.config.js.
declare const process: {env: {SERVER_URL: string}};

/** The developer's computer, as an emulator or a simulator reaches it. */
const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export const defaultServerUrl: string =
  process.env.SERVER_URL || (__DEV__ ? `http://${developmentHost}:3000` : '');

export const allowsPlainHttp: boolean = __DEV__;

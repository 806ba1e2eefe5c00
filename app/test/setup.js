/* eslint-env jest */
// Stands in for the native packages, so that the real platform/ files run.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => require('./native/keychain'));
jest.mock('react-native-vision-camera', () => require('./native/camera'));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(options => options),
}));
jest.mock('react-native-blob-util', () => require('./native/files').blobUtil);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('./native/files').imageResizer,
);

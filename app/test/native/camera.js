/* eslint-env jest */
// The library's own hooks, running on a stand-in for its native object.
const {createElement} = require('react');
const {View} = require('react-native');
const {disk} = require('./files');

/** What a test may change. */
const phone = {};

function resetPhone(overrides) {
  Object.assign(phone, {
    device: {id: 'back', hasTorch: true},
    permission: 'not-determined',
    permissionOnceAsked: 'authorized',
    timesAsked: 0,
    capture: jest.fn(async () => {
      disk.add('/cache/capture.jpg');
      return {filePath: '/cache/capture.jpg'};
    }),
    ...overrides,
  });
}
resetPhone();

jest.doMock('react-native-vision-camera/src/VisionCamera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return phone.permission;
    },
    async requestCameraPermission() {
      phone.timesAsked += 1;
      phone.permission = phone.permissionOnceAsked;
      return phone.permission === 'authorized';
    },
    createPhotoOutput: () => ({capturePhotoToFile: () => phone.capture()}),
    createObjectOutput: () => ({
      setOnObjectsScannedCallback(callback) {
        this.onObjectsScanned = callback;
      },
    }),
  },
}));

module.exports = {
  ...require('react-native-vision-camera/src/hooks/useObjectOutput'),
  ...require('react-native-vision-camera/src/hooks/usePermission'),
  ...require('react-native-vision-camera/src/hooks/usePhotoOutput'),
  ...require('react-native-vision-camera/src/isScannedObject'),
  ...require('react-native-vision-camera/src/utils/CommonResolutions'),
  getDefaultCameraDevice: async () => phone.device,
  Camera: props => createElement(View, {testID: 'camera', ...props}),
  phone,
  resetPhone,
};

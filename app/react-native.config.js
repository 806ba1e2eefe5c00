module.exports = {
  dependencies: {
    // This package brings in Google's ML Kit, which uploads usage logs. iOS
    // reads barcodes with the system's own detector instead.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};

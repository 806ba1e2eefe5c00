module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro keeps unused exports, so one import would bring in all of Paper.
    'react-native-paper/babel',
    [
      'transform-define',
      {'process.env.SERVER_URL': process.env.SERVER_URL ?? ''},
    ],
  ],
};

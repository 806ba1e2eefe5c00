module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-define',
      {'process.env.SERVER_URL': process.env.SERVER_URL ?? ''},
    ],
  ],
};

/** Packages published as ES modules or Flow, by the start of their name. */
const needBabel = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'redux',
  'reselect',
  'immer',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${needBabel.join('|')})`],
  // With a cold cache, a test's first render also pays for Babel.
  testTimeout: 90_000,
};

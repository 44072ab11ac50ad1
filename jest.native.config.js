const { globalSetup, moduleNameMapper, testTimeout } = require('./jest.config');

/** Renders the app with React Native's own components, compiled with the app's Babel config. */
const createNativeProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/test/native/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper: {
    ...moduleNameMapper,
    '/global\\.css$': '<rootDir>/test/native/support/styles.ts',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@react-navigation/|@shopify/flash-list/|uuid/|@noble/)',
    '/node_modules/react-native-css-interop/(node_modules|dist/css-to-rn)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createNativeProject),
  globalSetup,
  testTimeout,
};

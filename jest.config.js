module.exports = {
  testMatch: ['<rootDir>/{src,dev,test,modules,scripts}/**/*.test.{ts,tsx}'],
  // jest.native.config.js runs test/native/.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
  // These two ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!uuid/|@noble/)'],
  globalSetup: '<rootDir>/test/support/temp-folder.ts',
  testTimeout: 120_000,
};

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/app/test/support/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@dr.pogodin|immer|p-timeout|react-redux|react-error-boundary))',
  ],
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/app/test/support/emptyAsset.js',
    // Runs the phone's own SQLite adapter on better-sqlite3.
    '^\\./makeDispatcher$':
      '<rootDir>/node_modules/@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  },
};

const shared = {
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Phones load this package's `src`, so the tests do too.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nanoid))',
  ],
};

const under = (...folders) => folders.map(folder => `<rootDir>/${folder}`);

module.exports = {
  projects: [
    { ...shared, preset: 'jest-expo/ios', roots: under('src', 'scripts') },
    // What is drawn runs a second time, as the other phone.
    {
      ...shared,
      preset: 'jest-expo/android',
      roots: under('src/screens', 'src/startup'),
    },
  ],
  // The first test of a file pays for compiling every screen.
  testTimeout: 60_000,
};

const shared = {
  testEnvironment: '<rootDir>/test/environment.js',
  modulePathIgnorePatterns: ['/dev/dist/'],
};

const wholeApp = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/*.test.tsx', '<rootDir>/src/services/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  // The first test of a file also compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: [
        '<rootDir>/src/(core|storage|store|theme)/**/*.test.ts',
        '<rootDir>/test/*.test.ts',
      ],
    },
    wholeApp('ios'),
    wholeApp('android'),
  ],
};

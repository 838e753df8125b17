const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
  'axios',
];

const babel = ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: { '\\.mjs$': babel },
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/patience.js'],
});

module.exports = {
  // On a cold cache a file's first test also waits for Babel to compile React Native.
  testTimeout: 240_000,
  // Toasts and the market cache leave timers running, which would hold a single-process run open.
  forceExit: true,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': babel },
    },
    phone('ios'),
    phone('android'),
  ],
};

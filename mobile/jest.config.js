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
];

const babel = ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro takes the source. In the compiled copy Babel cannot tell which callbacks are worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.js'],
  // A global is slow to reach from inside Jest's sandbox.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: { '\\.mjs$': babel },
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.js'],
  // Timers fire only while a test waits, and so inside `act`. None is left to hold the run open.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

module.exports = {
  // On a cold cache a file's first test also waits for Babel to compile React Native.
  testTimeout: 240_000,
  // The browser tests run alongside.
  maxWorkers: '50%',
  // Each file of screen tests leaves tens of megabytes behind in its worker.
  workerIdleMemoryLimit: '1GB',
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

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'three',
  'd3-array',
  'internmap',
];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/dist'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
};

const nativeProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
});

module.exports = {
  // With a cold cache, the first native test waits for all of React Native to be transformed.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'unit',
      // A global is many times slower to reach inside Jest's sandbox, and the samplers live on these.
      sandboxInjectedGlobals: ['Math', 'Number', 'Infinity'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    nativeProject('ios'),
    nativeProject('android'),
  ],
};

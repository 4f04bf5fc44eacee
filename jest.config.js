const reactNativePreset = require('@react-native/jest-preset/jest-preset');

// Packages that publish ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@gorhom',
  '@notifee',
  '@shopify',
  '@stripe',
  'standard-navigation',
  'uuid',
];

function createProject(platformName) {
  return {
    displayName: platformName,
    preset: '@react-native/jest-preset',
    haste: {...reactNativePreset.haste, defaultPlatform: platformName},
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{js,jsx}'],
    transform: {'\\.(jsx|mjs)$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/cleanup.js',
      '<rootDir>/test/setup.js',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};

const expo = require('jest-expo/jest-preset');

/** Beside those that jest-expo knows of, these are published only as ES modules. */
const ES_MODULES = [
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'lucide-react-native',
  'uuid',
  'zrender',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/screens'],
  setupFilesAfterEnv: ['<rootDir>/screens/set-up.ts'],
  transform: { '\\.mjs$': expo.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
  // A file's first test also waits for the whole app to be compiled.
  testTimeout: 180_000,
};

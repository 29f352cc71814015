// These packages ship ES modules or Flow, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@formatjs',
  'standard-navigation',
  'lucide-react-native',
  'color',
  'd3-',
  'internmap',
  'marked',
];

const buildProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

module.exports = {
  testTimeout: 60_000,
  // With an empty cache, each further worker would transform the same 2,000 files again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  // Only the device adapters differ by platform.
  projects: [
    buildProject('ios', '<rootDir>/test/**/*.test.js'),
    buildProject('android', '<rootDir>/test/device/*.test.js'),
  ],
};

// These packages are published as ES modules or as Flow source.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'uuid',
  'fast-check',
  'pure-rand',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/tools'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  transform: { '\\.(webp|mp3)$': '<rootDir>/test/assetTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  setupFiles: ['<rootDir>/test/setup.js'],
  testTimeout: 30_000,
  // The default leaves a core idle, which on two cores doubles the run time.
  maxWorkers: '100%',
};

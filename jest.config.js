const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Prefixes of the packages that are published as ES modules or with uncompiled syntax.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
];

/** `.test.tsx` files render screens or use device modules, and run once under each platform's preset. */
const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup-native-mocks.ts'],
  // The preset's transform with React Compiler enabled, so that the tests run the code that ships.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper,
});

module.exports = {
  // The first screen test of a run compiles React Native.
  testTimeout: 600_000,
  // A worker with a larger heap can exceed the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/test/**/*.test.ts'], moduleNameMapper },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

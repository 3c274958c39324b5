const ESM_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@noble|@formatjs|@shopify|standard-navigation';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };

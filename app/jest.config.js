const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@exodus',
  '@formatjs',
  '@scure',
  'encoding-sniffer',
  'kysely',
  'mingo',
  'uuid',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@tamagui',
  '@vexflow-fonts',
  '@exodus',
  '@noble',
  'nanoevents',
  'nanotar',
  'pako',
  'txml',
];

const SCRIPT_TRANSFORMER = '<rootDir>/test/support/script-transformer.js';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/support/mock-event-loop.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist', '<rootDir>/bench/node_modules'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: '<rootDir>/test/support/node-environment.js',
  transform: {
    '\\.[cm]?[jt]sx?$': [
      SCRIPT_TRANSFORMER,
      {
        configFile: false,
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
      },
    ],
  },
};

/** Compiles the source as Metro does for `platform`, with React Compiler. */
function createScreenConfig(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true },
    plugins: [require.resolve('./test/device/support/require-context-plugin.js')],
  };
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': [SCRIPT_TRANSFORMER, babelOptions] },
    testEnvironment: '<rootDir>/test/support/screen-environment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setup-screen-tests.ts',
    ],
  };
}

/** Runs the production entry for `platform`, with only the native modules replaced. */
function createDeviceProject(platform) {
  const config = createScreenConfig(platform);
  return {
    ...config,
    displayName: platform,
    testMatch: ['<rootDir>/test/device/*.device.tsx'],
    setupFilesAfterEnv: [...config.setupFilesAfterEnv, '<rootDir>/test/device/support/mock-native-modules.ts'],
  };
}

module.exports = {
  testSequencer: '<rootDir>/test/support/cold-cache-sequencer.js',
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...nodeConfig, displayName: 'unit', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    { ...nodeConfig, displayName: 'corpus', testMatch: ['<rootDir>/test/corpus/*.corpus.ts'] },
    { ...createScreenConfig('ios'), displayName: 'screen', testMatch: ['<rootDir>/test/**/*.test.tsx'] },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};

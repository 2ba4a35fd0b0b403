// Jest runs CommonJS, so Babel must also transform the dependencies that ship only ES modules.
const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  'cheap-ruler',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'get-port',
  'p-limit',
  'p-timeout',
  'suncalc',
  'yocto-queue',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@?firebase',
  '@kingstinct',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
];
const EMULATOR_SETUP_PATH = '<rootDir>/tests/support/setUpEmulatorTests.js';

function getTransformIgnorePatterns(packageNames) {
  return [`/node_modules/(?!(${packageNames.join('|')}))`];
}

const nodeProject = {
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox, and the simulations use these in their loops.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
  transformIgnorePatterns: getTransformIgnorePatterns(ES_MODULE_PACKAGES),
};

const reactNativeProject = {
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.mbtiles$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: getTransformIgnorePatterns([
    ...ES_MODULE_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpReactNative.js'],
};

export default {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{dev,functions,map,scripts,shared}/**/*.test.js',
        '<rootDir>/tests/simulation/**/*.test.js',
      ],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/shared/device/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpUnitTests.js'],
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/{components,global,routes,screens,watch}/**/*.test.js'],
    },
    ...['android', 'ios'].map((platform) => ({
      ...reactNativeProject,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/index.test.js', '<rootDir>/shared/device/**/*.test.js'],
    })),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/tests/{functions,integration,rules}/**/*.test.js'],
      setupFilesAfterEnv: [EMULATOR_SETUP_PATH],
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/tests/e2e/**/*.test.js'],
      setupFilesAfterEnv: [EMULATOR_SETUP_PATH, '<rootDir>/tests/e2e/support/setUp.js'],
    },
    { ...nodeProject, displayName: 'corpus', testMatch: ['<rootDir>/tests/corpus/**/*.test.js'] },
  ],
};

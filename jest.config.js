const { availableParallelism } = require('node:os');

// Keeps Node's fetch, which the Firebase SDK needs to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = ['@formatjs', '@noble', '@scure'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  'firebase/',
  '@firebase',
];

function buildIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!${transformedPackages.join('|')})`];
}

function createNodeProject(displayName, testPatterns) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: { '\\.[jt]s$': '@swc/jest' },
    transformIgnorePatterns: buildIgnorePatterns(ES_MODULE_PACKAGES),
  };
}

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment: 'node',
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    testMatch: [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/gateways/**/*.test.ts',
      '<rootDir>/tests/{acceptance,endToEnd}/**/*.test.tsx',
    ],
    transform: {
      // The app's Babel preset would leave the server's dynamic imports, which Jest cannot run.
      '/functions/src/.*\\.ts$': '@swc/jest',
      ...preset.transform,
      '\\.mjs$': 'babel-jest',
      '\\.css$': '<rootDir>/tests/support/emptyTransformer.js',
    },
    transformIgnorePatterns: buildIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/nativeMocks.ts',
      '<rootDir>/tests/support/emulatorStreams.ts',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  // One Firestore emulator serves every worker.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...createNodeProject('unit', ['{packages,functions,dev,src}/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/gateways/'],
    },
    createNodeProject('rules', ['tests/rules/**/*.test.ts']),
    {
      ...createNodeProject('functions', ['tests/functions/**/*.test.ts']),
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/enforceIndexes.ts',
        '<rootDir>/tests/support/emulatorStreams.ts',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

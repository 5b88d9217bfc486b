/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  '@exodus',
  '@mapbox',
  '@noble',
  'brotli',
  'd3-',
  'dfa',
  'fontkit',
  'get-port',
  'internmap',
  'jose',
  'linebreak',
  'lineclip',
  'nanoid',
  'p-timeout',
  'pbf',
  'png-js',
  'pptxgenjs',
  'request-filtering-agent',
  'restructure',
  'tiny-inflate',
  'unicode-',
];

const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@firebase',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const NODE_TEST_DIRECTORIES = [
  'dev',
  'functions',
  'scripts',
  'src/domain',
  'src/sync',
  'tests/functions',
  'tests/rules',
];

const matchTests = (directories) => directories.map((path) => `<rootDir>/${path}/**/*.test.js`);
const ignoreAllExcept = (packageNames) => [
  `/node_modules/(?!.*node_modules/)(?!(${packageNames.join('|')}))`,
];

function createNodeProject(displayName, directories) {
  const babelOptions = {
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
    plugins: ['babel-plugin-transform-import-meta'],
  };
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: matchTests(directories),
    transform: { '\\.m?js$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES),
  };
}

function createNativeProject(platform, directories) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests(directories),
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((path) => `<rootDir>/${path}/`),
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/setUpNativeEnvironment.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTestingLibrary.js'],
  };
}

module.exports = {
  // Firestore leaves 45 s timers behind after terminate().
  forceExit: true,
  maxWorkers: 2,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('node', NODE_TEST_DIRECTORIES),
    createNodeProject('browser', ['tests/browser']),
    createNativeProject('ios', ['src', 'tests/screens', 'tests/storedData', 'tests/acceptance']),
    createNativeProject('android', ['tests/acceptance']),
  ],
};

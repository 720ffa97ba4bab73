const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES =
  'flatqueue|flatbush|rbush|quickselect|kdbush|polylabel|tinyqueue|d3-|internmap|delaunator|robust-predicates|fast-png|iobuffer|@exodus|es-hangul|culori';
const NATIVE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|react-error-boundary';

const ESBUILD_TRANSFORMER = '<rootDir>/test/setup/esbuildTransformer.js';

/** `*.test.ts`: plain logic, run in Node. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
  moduleNameMapper,
  transform: { '\\.m?[jt]sx?$': ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  // Global lookups are slow inside Jest's sandbox, and the grid kernels make millions of them.
  sandboxInjectedGlobals: ['Math'],
};

/** `*.test.tsx`: components, stores and device services, run with React Native's mocks. */
function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.js'],
    moduleNameMapper,
    transform: { '\\.mjs$': ESBUILD_TRANSFORMER },
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`],
    sandboxInjectedGlobals: ['Math'],
  };
}

module.exports = {
  // The first test of a cold run waits for Babel to transform React Native.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    logicProject,
    createAppProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
    createAppProject('android', ['<rootDir>/test/phone/**/*.test.tsx']),
  ],
};

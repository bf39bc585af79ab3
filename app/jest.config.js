// Packages that ship only ES modules, Flow or TypeScript.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
];
// Only Flow and worklets need Babel. Everything else goes through esbuild, which is many times faster.
const BABEL_DIRECTORIES = [
  'react-native',
  '@react-native.*',
  'react-native-reanimated/.*/hook',
  'react-native-reorderable-list',
];

function createProject(platform) {
  const babelOptions = {
    presets: [require.resolve('babel-preset-expo')],
    caller: { name: 'metro', platform, engine: 'hermes' },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    transform: {
      [`/node_modules/(${BABEL_DIRECTORIES.join('|')})/.*\\.[jt]sx?$`]: ['babel-jest', babelOptions],
      '\\.[jt]sx?$': ['<rootDir>/test/support/esbuild-transformer.mjs', { platform }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts', '<rootDir>/test/support/runtime-globals.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/global-setup.mjs',
  globalTeardown: '<rootDir>/test/support/global-teardown.mjs',
  maxWorkers: 2,
  testTimeout: 120_000,
};

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that publish untranspiled code. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'burnt',
  'gifted-charts-core',
  'lucide-react-native',
];

function createProject(platform, preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const transform = [
    transformer,
    {
      ...babelOptions,
      presets: ['babel-preset-expo'],
      plugins: ['babel-plugin-dynamic-import-node'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: import.meta.dirname,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // The entry that Metro picks for phones.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    transform: { [SCRIPT_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  maxWorkers: 2,
  // The first render with a cold transform cache takes tens of seconds.
  testTimeout: 180_000,
};

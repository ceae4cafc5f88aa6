import { fileURLToPath } from 'node:url';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

/** Packages that publish untranspiled source or only ES modules. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@legendapp',
  'lucide-react-native',
  'linkify-it',
  'marked',
  'react-error-boundary',
  'uuid',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject({ watchPlugins: _, passWithNoTests: __, maxWorkers: ___, ...preset }) {
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Like a phone's bundle, Jest resolves `import()` from modules that it already has.
  const transformer = [
    babelJest,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    ...preset,
    rootDir: fileURLToPath(new URL('.', import.meta.url)),
    testMatch: ['<rootDir>/screens/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/support/phone/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/support/phone/nativeModules.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves this package to its source too. Its CommonJS build breaks worklet closures.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

// With a cold cache, the first test also compiles the modules that React Native requires lazily.
export default { projects: [ios, android].map(createProject), testTimeout: 300_000, maxWorkers: 2 };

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

function createProject({ watchPlugins: _, passWithNoTests: __, maxWorkers: ___, ...preset }) {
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
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default { projects: [ios, android].map(createProject), testTimeout: 120_000, maxWorkers: 2 };

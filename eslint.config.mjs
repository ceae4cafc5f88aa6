import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const inApp = (...folders) => folders.map((folder) => `app/src/${folder}`);
const inServer = (...folders) => folders.map((folder) => `server/src/${folder}`);
const features = readdirSync(new URL('app/src/features', import.meta.url));

/** Files under `target` may not import from `from`. docs/architecture.md says why. */
const IMPORT_DIRECTION = [
  { target: 'contract', from: ['app', 'server', 'dev', 'test'] },
  { target: 'app', from: ['server', 'dev', 'test'] },
  { target: 'server', from: ['app', 'dev', 'test'] },
  { target: 'dev', from: 'test' },

  { target: inApp('features'), from: inApp('navigation', 'platform') },
  { target: inApp('components'), from: inApp('navigation', 'platform', 'features', 'services') },
  { target: inApp('core'), from: inApp('navigation', 'platform', 'features', 'components') },
  {
    target: inApp('services', 'shared', 'i18n'),
    from: inApp('navigation', 'platform', 'features', 'components', 'core'),
  },
  { target: inApp('platform'), from: inApp('navigation', 'features') },
  { target: 'app/src/components/ui', from: 'app/src/core', except: ['./theme'] },
  { target: 'app/src/features/*/screens/**', from: 'app/src/services' },
  ...features.map((name) => ({
    target: `app/src/features/${name}`,
    from: 'app/src/features',
    except: [`./${name}`, ...features.map((other) => `./${other}/index.ts`)],
  })),

  { target: inServer('access', 'http', 'jobs', 'mail', 'realtime'), from: inServer('features') },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/*.local.*']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTION },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/src/platform/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Vitest and Playwright read a fixture's dependencies from its destructuring pattern.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['app/**/*.tsx'], ...i18next.configs['flat/recommended'] },
);

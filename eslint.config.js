const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'stores', 'services'];
const SHIPPED = [...LAYERS, 'index.ts', 'start.tsx'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports run one way: app → components → stores → services.',
}));

const toolingImports = {
  target: SHIPPED,
  from: ['dev', 'test', 'bench', 'scripts'],
  message: 'Shipped code never names development tooling.',
};

const glLibraries = {
  regex: '^(three|expo-gl)($|/)',
  message: 'Only components/scene3d draws with GL.',
};

const interfaceLibraries = {
  regex: '^(@?react|@?expo|zustand|three)',
  message: 'Services are pure TypeScript.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/dist-*/', '**/.expo/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, toolingImports] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{app,components,stores,services}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,stores}/**'],
    ignores: ['components/scene3d/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [glLibraries] }] },
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [interfaceLibraries] }] },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// From the highest layer to the lowest. A module imports only from its own layer or a lower one.
const LAYERS = [
  'App',
  'navigation',
  'screens',
  'components',
  'hooks',
  'sync',
  'printing',
  'stores',
  'api',
  'adapters',
  'domain',
  'styles',
  'i18n',
];

function createLayerConfig(layer, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex), 'dev', 'test'];
  const pattern = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
    allowTypeImports: true,
    message: `${layer} may import only from its own layer or a lower one.`,
  };
  return {
    files: [`frontend/src/${layer}/**/*.{ts,tsx}`, `frontend/src/${layer}.tsx`],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'frontend/src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      // Playwright requires an object pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // tsc reports the same errors, and these rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  LAYERS.map(createLayerConfig),
]);

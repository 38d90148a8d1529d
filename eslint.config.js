const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const globals = require('globals')

const NOT_SHIPPED = ['@baylet/dev*', '@baylet/test', '**/dev/**', '**/test/**']
const NOT_IN_BACKEND = [...NOT_SHIPPED, '@baylet/mobile', '@/*']
const NOT_IN_APP = [...NOT_SHIPPED, '@baylet/backend', '@notifee/*']
const NOT_IN_PACKAGES = [...NOT_IN_BACKEND, '@baylet/backend']

const forbid = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way: see docs/architecture.md.' }] },
    ],
  },
})

/** Each layer may import those after it, and none before. */
const layered = (root, prefix, banned, layers) =>
  layers.map((layer, index) =>
    forbid([`${root}/${layer}/**`], [...banned, ...layers.slice(0, index).map((above) => `${prefix}/${above}/**`)]),
  )

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test/output/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/internal-regex': '^@/',
      'import/external-module-folders': ['node_modules', 'packages'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },

  forbid(['dev/**'], ['@baylet/test', '**/test/**']),
  forbid(['backend/**'], NOT_IN_BACKEND),
  ...layered('backend/src', '**', NOT_IN_BACKEND, ['routes', 'controllers', 'services', 'models']),
  forbid(['mobile/**'], [...NOT_IN_APP, '@/native/**', './native/**']),
  forbid(['mobile/index.tsx', 'mobile/native/**'], NOT_IN_APP),
  ...layered('mobile', '@', [...NOT_IN_APP, '@/native/**'], ['screens', 'components', 'hooks', 'services']),
  forbid(['packages/baylet-rules/**'], NOT_IN_PACKAGES),
  forbid(['packages/baylet-{types,zod}/**'], [...NOT_IN_PACKAGES, '@baylet/rules']),
])

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const PRODUCTION_FILES = ['index.js', 'App.js', 'src/**/*.js'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.state/', 'ios/', 'android/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or useToast.' },
            { name: '@expo/vector-icons', message: 'Use components/Icon: this import bundles every font.' },
            {
              name: 'moment-timezone',
              message: 'Use utils/hongKongTime: this import bundles every zone rule.',
            },
          ],
          patterns: [
            { group: ['**/dev/**', '**/test/**'], message: 'Production code must not import dev/ or test/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**/*.js', 'bench/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', '**/*.mjs', 'dev/metro.config.js'],
    languageOptions: { globals: globals.node },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '.dev', 'coverage', 'server']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript performs these checks, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\.?/)+(dev|test)(/|$)',
              message: 'Production code must not import dev/ or test/.',
            },
          ],
          paths: [
            {
              name: 'react-native-paper',
              allowImportNames: [
                'ActivityIndicator',
                'DefaultTheme',
                'Divider',
                'ProgressBar',
                'Switch',
                'Text',
                'TextProps',
                'ThemeProvider',
                'configureFonts',
                'useTheme',
              ],
              message:
                'Other Paper components bundle a second icon font. Use src/components/common.',
            },
            {
              name: 'date-fns',
              message:
                'The package index bundles every function. Import date-fns/NAME.',
            },
            {
              name: '@expo/vector-icons',
              message:
                'The package index bundles every icon font. Import @expo/vector-icons/Ionicons.',
            },
          ],
        },
      ],
    },
  },
]);

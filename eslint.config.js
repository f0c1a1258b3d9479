import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['{domain,backend,frontend}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', '**/*.scratch.*']),
  expo,
  {
    // The compiler checks imports, and these rules would parse every package again to do so.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.config.js', 'frontend/plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parser: typescript.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['frontend/{app,components,hooks}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-router',
          importNames: ['useFocusEffect'],
          message: 'Take it from @react-navigation/native. This one renders its screen twice.',
        },
        {
          name: 'react-native',
          importNames: ['Button', 'Pressable', 'TouchableHighlight', 'TouchableOpacity'],
          message: 'Use Tap or Key from components/ui, which let a double tap act only once.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone draws text only inside <Text>, though a browser draws it anywhere.',
        },
        {
          selector: 'Literal[value=/#[0-9a-f]{6}|^#[0-9a-f]{3}$|(rgb|hsl)a?\\(/i]',
          message: 'Colours belong to constants/theme.ts. Use a class, or useColors().',
        },
      ],
    },
  },
);

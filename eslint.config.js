const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The layers of src/, top to bottom. A layer imports only from its own row and the rows below. */
const LAYERS = [
  ['root.tsx'],
  ['app'],
  ['components'],
  ['hooks'],
  ['runtime.ts'],
  ['operations'],
  ['state', 'database', 'formats', 'i18n'],
  ['services', 'constants'],
  ['domain'],
];
const REACT_FREE_LAYERS = LAYERS.slice(4).flat();
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const toPaths = (names) => names.map((name) => `./src/${name}`);
const toGlob = (name) => (name.includes('.') ? `src/${name}` : `src/${name}/**`);

const layerZones = [
  ...LAYERS.map((row, index) => ({
    target: toPaths(row),
    from: toPaths([...LAYERS.slice(0, index).flat(), 'platform']),
  })),
  { target: './src/platform', from: toPaths(LAYERS.slice(0, -2).flat()) },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
  { target: ['./dev', './bench'], from: './src/platform' },
];

const BARREL_IMPORTS = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles every module of a barrel.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // TypeScript checks these, and the rules parse every imported package to do the same.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: REACT_FREE_LAYERS.map(toGlob),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              regex: '^(react|expo)($|[-/])',
              allowTypeImports: true,
              message: 'From runtime.ts down, code also runs without React and native modules.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ is built for the phone. Pass a fake from dev/index.tsx instead.',
        },
      ],
    },
  },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

/** The directories of src/, lowest first. A directory imports only from its own and lower layers. */
const LAYERS = [
  ['model', 'grid'],
  ['generation'],
  ['editing', 'imaging', 'export', 'cartography'],
  ['jobs', 'storage', 'rendering'],
  ['services', 'i18n', 'theme', 'utils'],
  ['store'],
  ['components', 'hooks'],
  ['screens', 'navigation'],
];
/** These run on the background runtime, which has no React, Expo or Skia. */
const PLAIN_DIRECTORIES = [...LAYERS.slice(0, 3).flat(), 'jobs', 'storage'];
/** The members of `Math` that give the same bits on every engine. */
const EXACT_MATH =
  'PI|SQRT2|SQRT1_2|LN2|sqrt|abs|min|max|sign|imul|clz32|fround|floor|ceil|round|trunc';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function createImportRule(directory, higherDirectories) {
  const patterns = [
    { regex: '^(\\.\\./)+(dev|test)/', message: 'src/ must not import from dev/ or test/.' },
    {
      regex: `^(\\.\\./)+(${LAYERS.flat().join('|')})/`,
      message: 'Import another directory of src/ through its alias.',
    },
  ];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^@(${higherDirectories.join('|')})/`,
      message: `src/${directory} must not import from a higher layer.`,
    });
  }
  if (PLAIN_DIRECTORIES.includes(directory)) {
    patterns.push({
      regex: '^(react|expo|@expo[-/]|@react-|@shopify/|@rendering/|zustand|i18next)',
      message: `src/${directory} runs without React, Expo and Skia.`,
    });
  }
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', '**/*.generated.js'] },
  expoConfig,
  prettierConfig,
  {
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/internal-regex': `^@(${LAYERS.flat().join('|')})/` },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) =>
      createImportRule(directory, LAYERS.slice(layerIndex + 1).flat()),
    ),
  ),
  {
    files: ['src/{model,grid,generation,editing}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[object.name='Math'][property.name!=/^(${EXACT_MATH})$/]`,
          message: 'This Math member differs between engines. Use @model/portableMath.',
        },
        {
          selector: "BinaryExpression[operator='**'], AssignmentExpression[operator='**=']",
          message: '** differs between engines. Multiply, or use pow from @model/portableMath.',
        },
      ],
    },
  },
]);

const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/, lowest first. Each imports only from those before it. */
const LAYERS = [
  'lib',
  'services',
  'constants',
  'hooks',
  'components',
  'logging',
  'storage',
  'stores',
  'input',
  'player',
  'features',
  'app',
];

/** The features that compose others, lowest first. Every other feature imports no feature. */
const COMPOSING_FEATURES = ['settings', 'home', 'shell'];

const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench|scripts)/',
  message: 'Product code imports no development code.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native|@shopify|@tamagui|zustand|node:)',
  message: 'src/lib is pure TypeScript.',
};

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] } };
}

function getForbiddenFeatures(feature) {
  const rank = COMPOSING_FEATURES.indexOf(feature);
  return rank === -1 ? FEATURES.filter((other) => other !== feature) : COMPOSING_FEATURES.slice(rank + 1);
}

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `src/${higherLayer}`),
  message: `src/${layer} imports only from the layers below it.`,
}));

const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: getForbiddenFeatures(feature).map((other) => `src/features/${other}`),
  message: 'Move code that features share to src/player, src/stores or src/components.',
}));

const importZones = [...layerZones, ...featureZones].filter(({ from }) => from.length > 0);

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = '/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'DOMParser', 'Buffer', 'crypto', 'Worker', 'Iterator', 'window', 'document'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
    { name: '__DEV__', message: 'Entry points inject development behaviour.' },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      message: HERMES_MESSAGE,
    },
    {
      selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
      message: 'Hermes has no iterator helpers; spread the iterator into an array first.',
    },
    {
      selector:
        'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
      message: 'React Native cannot render a string outside `Text`, although a browser does.',
    },
    { selector: 'ImportSpecifier[imported.name="useFrameCallback"]', message: 'Use `useFrameWorklet`.' },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', 'expo-env.d.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript resolves and checks imports.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@(assets)?/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.tsx', '{src,dev,modules,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['index.tsx', 'src/**'], rules: { ...hermesRules, 'no-console': 'error' } },
  // React Compiler silently skips a component or hook that has syntax it cannot compile.
  { files: ['src/**'], rules: { 'react-hooks/todo': 'error', 'react-hooks/invariant': 'error' } },
  restrictImports(['index.tsx', 'src/**']),
  restrictImports(['src/lib/**'], PLATFORM_IMPORTS),
  {
    files: ['src/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
]);

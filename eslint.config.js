const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const reactNative = require('eslint-plugin-react-native');

const TESTS = ['**/*.test.{ts,tsx}', 'src/test/**'];
const ENGINES = [
  'translation',
  'romanization',
  'speech',
  'search',
  'db',
  'backup',
];
const LOOK = ['theme', 'i18n'];

/** Each folder of `src`, and the others that it may import. */
const MAY_IMPORT = {
  phrasebook: [],
  ...Object.fromEntries(ENGINES.map(folder => [folder, ['phrasebook']])),
  theme: [],
  i18n: ['phrasebook'],
  navigation: ['phrasebook'],
  components: [...LOOK],
  stores: [...ENGINES, 'phrasebook'],
  hooks: ['stores', 'navigation', 'i18n', ...ENGINES, 'phrasebook'],
  screens: [
    ...['hooks', 'stores', 'components', 'navigation', ...LOOK],
    ...ENGINES.filter(folder => folder !== 'db'),
    'phrasebook',
  ],
  startup: [
    ...['hooks', 'stores', 'components', 'navigation', ...LOOK],
    ...[...ENGINES, 'phrasebook'],
  ],
  routes: ['screens', 'startup'],
};

const EVERYWHERE = [
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The index adds 2.5 MB. Use lucide-react-native/icons/<name>.',
  },
  {
    regex: '^(pinyin-pro|match-sorter|hanzi|node:)',
    message: 'For development only. Keep it in bench/, scripts/ or a test.',
  },
  {
    regex: `^(\\.\\./)+(${Object.keys(MAY_IMPORT).join('|')}|test)/`,
    message: 'Import another folder of src as @/<folder>.',
  },
];
const NO_REACT = {
  regex: '^(react$|zustand|expo-router)',
  message: 'Engines and rules stay free of React. Join them in a hook.',
};
const NO_DEVICE = {
  regex: '^(react-native|expo)',
  message: 'phrasebook/ holds pure rules. Pass the device in from startup/.',
};
const NO_ADAPTER = {
  regex: '^@/.*/system[A-Z]|^expo-(sqlite|speech|crypto|file-system)',
  message: 'Only startup/ picks real adapters. Take them from useApp().',
};

const importDirection = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const isEngine = ENGINES.includes(folder);
  const patterns = [
    ...EVERYWHERE,
    {
      regex: `^@/(?!(${[folder, ...allowed].join('|')})/)`,
      message: `${folder}/ may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    ...(folder === 'phrasebook' ? [NO_REACT, NO_DEVICE] : []),
    ...(isEngine ? [NO_REACT] : []),
    ...(isEngine || folder === 'startup' ? [] : [NO_ADAPTER]),
  ];
  return {
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const notOnHermes = (selector, instead) => ({
  selector,
  message: `Hermes lacks this. ${instead}`,
});

const RESTRICTED_SYNTAX = [
  notOnHermes(
    "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
    'Use src/i18n.',
  ),
  notOnHermes(
    'MemberExpression[property.name=/^(toSorted|isWellFormed|toWellFormed)$/]',
    'Sort a copy; use a regular expression for surrogates.',
  ),
  notOnHermes('Literal[regex.flags=/v/]', 'Use the u flag.'),
  notOnHermes(
    "NewExpression[callee.name='RegExp'] > Literal:nth-child(2)[value=/v/]",
    'Use the u flag.',
  ),
  notOnHermes(
    "MemberExpression[object.name='crypto'], MemberExpression[property.name='crypto']",
    'Use expo-crypto.',
  ),
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]:not(ObjectPattern > Property)',
    message: 'Use start and end, so that Arabic is mirrored.',
  },
  {
    selector: 'JSXText[value=/\\p{L}/u]',
    message: 'Visible text comes from the catalogs: useMessages().',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phones', 'ios', 'android', '.expo'] },
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    ignores: TESTS,
    plugins: { 'react-native': reactNative },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Phrase text must never reach a log, and the app makes no requests.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  ...importDirection,
  {
    files: TESTS,
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
]);

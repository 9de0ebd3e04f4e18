const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// Each of these barrels adds its whole package to the Hermes bundle.
const BARREL_IMPORTS = [
  { name: 'zod', message: "Import 'zod/v3', which does not bundle every locale." },
  { name: 'lucide-react-native', message: "Import 'lucide-react-native/icons/<name>'." },
  { name: 'date-fns', message: "Import 'date-fns/<function>'." },
  { name: 'date-fns/locale', message: "Import 'date-fns/locale/<locale>'." },
  { name: '@expo-google-fonts/dm-sans', message: 'Import one weight by its subpath.' },
  { name: '@expo-google-fonts/fraunces', message: 'Import one weight by its subpath.' },
];

// Node and Chromium have these, so no test notices that Hermes lacks or may lack them.
const HERMES_MESSAGE = 'Not reliably available on Hermes.';
const HERMES_RESTRICTED_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
];
const HERMES_RESTRICTED_SELECTORS = [
  'CallExpression > MemberExpression.callee[property.name=/^(toSorted|groupBy|fromAsync|withResolvers|toBase64|fromBase64|toHex|fromHex|formatToParts|formatRange)$/]',
  'CallExpression > MemberExpression.callee[object.name!="z"][property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
];

const toSourcePaths = (...directories) => directories.map((name) => `./mobile/src/${name}`);

const IMPORT_ZONES = [
  { target: './mobile', from: './dev' },
  {
    target: toSourcePaths('components', 'hooks', 'navigation', 'providers', 'screens', 'services'),
    from: toSourcePaths('adapters'),
  },
  { target: toSourcePaths('components', 'hooks'), from: toSourcePaths('screens') },
  {
    target: toSourcePaths('api', 'services', 'store', 'utils'),
    from: toSourcePaths('components', 'hooks', 'navigation', 'providers', 'screens'),
  },
  { target: toSourcePaths('api', 'utils'), from: toSourcePaths('services', 'store') },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'backend/', 'dev/.data/', 'mobile/src/api/generated/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_RESTRICTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTED_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ group: ['**/test/**'], message: 'Test helpers must not ship.' }],
        },
      ],
    },
  },
  {
    files: [
      '**/*.mjs',
      '**/*.config.js',
      'e2e/**',
      'mobile/config/**',
      'mobile/test/**',
      '**/*.test.js',
    ],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);

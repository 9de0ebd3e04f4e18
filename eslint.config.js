const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const { IMPORT_ZONES } = require('./eslint.zones');

// Each of these barrels adds its whole package to the Hermes bundle.
const BARREL_IMPORTS = [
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

// React Native refuses a string outside a Text, which the browser and Jest render without an error.
const RAW_TEXT_RESTRICTION = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/^(Template)?Literal$/])',
  message: 'A string must be inside a Text.',
};

const DEV_ZONE = { target: './mobile', from: './dev' };
const restrictPaths = (zones) => ['error', { basePath: __dirname, zones }];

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
      'import/no-restricted-paths': restrictPaths([DEV_ZONE]),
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
      'import/no-restricted-paths': restrictPaths([DEV_ZONE, ...IMPORT_ZONES]),
      'no-restricted-globals': [
        'error',
        ...HERMES_RESTRICTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTED_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
        RAW_TEXT_RESTRICTION,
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
      'eslint.zones.js',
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

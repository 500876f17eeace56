import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import subjectsRule from './scripts/subjectsRule.js';

/** Imports run one way: a folder may not import from the folders listed for it. */
const LAYERS_ABOVE = {
  utils: ['services', 'store', 'components', 'screens', 'navigation', 'theme', 'i18n'],
  data: ['services', 'store', 'components', 'screens', 'navigation'],
  i18n: ['services', 'store', 'components', 'screens', 'navigation'],
  theme: ['services', 'store', 'components', 'screens', 'navigation'],
  services: ['store', 'components', 'screens', 'navigation'],
  store: ['components', 'screens', 'navigation'],
  components: ['screens', 'navigation'],
  screens: ['navigation'],
};

const zones = [
  ...Object.entries(LAYERS_ABOVE).map(([layer, above]) => ({
    target: `./src/${layer}`,
    from: above.map((name) => `./src/${name}`),
  })),
  { target: './src', from: ['./server', './publisher', './scripts', './tests', './e2e'] },
];

// Node and browsers have these, so no test would notice that a phone lacks them.
const NOT_IN_HERMES = 'Hermes, which runs this on phones, lacks it.';
const METHODS_NOT_IN_HERMES =
  'toSorted|union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom|toArray|toBase64|toHex';
const STATICS_NOT_IN_HERMES = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const ITERATOR = `CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])`;
const hermesGaps = [
  `CallExpression[callee.property.name=/^(${METHODS_NOT_IN_HERMES})$/][callee.object.name!='v']`,
  `MemberExpression[property.name!='next'] > ${ITERATOR}.object`,
  ...Object.entries(STATICS_NOT_IN_HERMES).map(
    ([object, names]) =>
      `MemberExpression[object.name='${object}'][property.name=/^(${names.join('|')})$/]`,
  ),
].map((selector) => ({ selector, message: NOT_IN_HERMES }));

export default defineConfig([
  globalIgnores(['{.cache,.expo,android,ios,dist,generated,library,test-results}/']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Content under generated/ exists only after a build.
      'import/no-unresolved': ['error', { ignore: ['/generated/'] }],
      // These parse every imported package, which takes minutes; the bundlers catch the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    plugins: { local: { rules: { 'one-way-subjects': subjectsRule } } },
    rules: {
      'local/one-way-subjects': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'Switch', 'TouchableOpacity'],
          message: 'The shared Pressable, Touchable and SwitchRow guard against double taps.',
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['**/*.web.js', '**/web/**'],
    rules: { 'no-restricted-syntax': ['error', ...hermesGaps] },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch', 'window'],
      // Plain Node imports these modules too, so they name extensions and touch no device.
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'expo/*', '@react-*', 'node:*'] },
      ],
    },
  },
  {
    files: ['*.cjs', '*.config.js', '{bench,e2e,publisher,scripts,server,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);

const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];
const PHONE_FILES = ['index.js', 'App.tsx', 'src/**', 'server/contract/**'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-vision-camera*',
];

const PHONE_CODE_PATTERNS = [
  { group: ['**/dev/**', '**/test/**'], message: 'The app must work without dev/ and test/.' },
  {
    group: ['**/server/*', '!**/server/contract'],
    message: 'The app imports only server/contract/ from the server.',
  },
  { group: ['node:*', 'react-dom', 'react-native-web'], message: 'The phone has no such module.' },
];

const ENVIRONMENT_PATTERN = { group: ['@env'], message: 'Only index.js reads the environment.' };

const ABOVE_NATIVE_PATTERNS = [
  ENVIRONMENT_PATTERN,
  { group: DEVICE_LIBRARIES, message: 'Only src/native/ imports device libraries.' },
  { group: ['./**/native/*', '../**/native/*'], message: 'Only index.js imports src/native/.' },
];

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: TEST_FILES,
  rules: {
    'no-restricted-imports': ['error', { patterns: [...PHONE_CODE_PATTERNS, ...patterns] }],
  },
});

const restrictLayersAbove = layerIndex => ({
  group: ['../**/App', ...LAYERS.slice(0, layerIndex).map(layer => `../**/${layer}/**`)],
  caseSensitive: true,
  message: `Imports point down: App.tsx → ${LAYERS.join(' → ')}.`,
});

const MISSING_API_MESSAGE = 'Hermes or React Native does not implement this API.';

const MISSING_GLOBALS = ['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'TextDecoder'];

const MISSING_METHODS = ['throwIfAborted', 'toReversed', 'toSorted', 'toSpliced', 'toWellFormed'];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  URL: ['canParse', 'parse'],
};

const DOM_GLOBALS = [
  'document',
  'DOMParser',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
];

const WEB_PLATFORM_SELECTORS = [
  "BinaryExpression:has(MemberExpression[property.name='OS']) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase > Literal[value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
];

const PHONE_RULES = {
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The root import bundles every icon. Use lucide-react-native/icons/<name>.',
    },
  ],
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_API_MESSAGE })),
    ...DOM_GLOBALS.map(name => ({ name, message: 'The phone has no DOM.' })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ...MISSING_METHODS.map(property => ({ property })),
      ...Object.entries({
        ...MISSING_STATIC_MEMBERS,
        globalThis: [...MISSING_GLOBALS, ...DOM_GLOBALS],
      }).flatMap(([object, properties]) => properties.map(property => ({ object, property }))),
    ].map(restriction => ({ ...restriction, message: MISSING_API_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...WEB_PLATFORM_SELECTORS.map(selector => ({
      selector,
      message: 'Phone code has no web branch. The preview supplies its own services.',
    })),
  ],
};

const forbidSyntax = (selector, message) => ({
  'no-restricted-syntax': ['error', { selector, message }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  // The server has its own configuration. Its contract is also phone code, so both apply to it.
  ignorePatterns: [
    '/android',
    '/ios',
    '/coverage',
    '/test-results',
    '/server/*',
    '!/server/contract',
    '/server/contract/*.test.ts',
    '*.generated.ts',
    '!.*.js',
  ],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
  overrides: [
    { files: PHONE_FILES, excludedFiles: TEST_FILES, rules: PHONE_RULES },
    restrictImports(['index.js'], []),
    restrictImports(['App.tsx'], ABOVE_NATIVE_PATTERNS),
    restrictImports(
      ['src/native/**'],
      [ENVIRONMENT_PATTERN, restrictLayersAbove(LAYERS.indexOf('shared'))],
    ),
    ...LAYERS.map((layer, layerIndex) =>
      restrictImports(
        [`src/${layer}/**`],
        [...ABOVE_NATIVE_PATTERNS, restrictLayersAbove(layerIndex)],
      ),
    ),
    {
      files: ['src/**/*.web.*'],
      rules: forbidSyntax('Program', 'src/ has no web file. Browser code belongs in dev/preview/.'),
    },
    {
      files: [...TEST_FILES, 'test/**'],
      env: { jest: true },
      rules: forbidSyntax(
        "CallExpression[callee.object.name='jest'][callee.property.name=/^(mock|doMock)$/] > Literal[value=/^\\./]",
        "Pass in-memory services instead of mocking the app's modules.",
      ),
    },
    {
      files: ['*.config.js', '.*.js', 'benchmarks/**', 'dev/**', 'e2e/**', 'scripts/**'],
      env: { node: true },
    },
    // The preview's own panel is plain DOM, where StyleSheet does not apply.
    { files: ['dev/preview/**'], rules: { 'react-native/no-inline-styles': 'off' } },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright's expect takes a message, its fixtures call use(), and it has test.skip(condition).
        'jest/no-disabled-tests': 'off',
        'jest/valid-expect': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};

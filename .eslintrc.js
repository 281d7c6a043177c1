const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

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
];

const ABOVE_NATIVE_PATTERNS = [
  { group: DEVICE_LIBRARIES, message: 'Only src/native/ imports device libraries.' },
  { group: ['@env', './**/native/*', '../**/native/*'], message: 'Only index.js imports this.' },
];

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message: 'The root import bundles every icon. Use lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [...PHONE_CODE_PATTERNS, ...patterns],
      },
    ],
  },
});

const restrictLayersAbove = layerIndex =>
  LAYERS.slice(0, layerIndex).map(layer => ({
    group: [`../**/${layer}/**`],
    message: `Imports point down: ${LAYERS.join(' → ')}.`,
  }));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server', 'android', 'ios', '*.generated.ts', '!.*.js'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    restrictImports(['App.tsx'], ABOVE_NATIVE_PATTERNS),
    restrictImports(['src/native/**'], restrictLayersAbove(LAYERS.indexOf('shared'))),
    ...LAYERS.map((layer, layerIndex) =>
      restrictImports(
        [`src/${layer}/**`],
        [...ABOVE_NATIVE_PATTERNS, ...restrictLayersAbove(layerIndex)],
      ),
    ),
    { files: ['test/**'], env: { jest: true } },
  ],
};

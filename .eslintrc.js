/** Libraries with no web build. Only `src/services/native` imports them. */
const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-aes-crypto',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-capture-protection',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-vision-camera',
];

/** The paths under `src` that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  core: [],
  theme: [],
  i18n: ['core'],
  navigation: ['core'],
  services: ['core'],
  models: ['services', 'core'],
  components: ['theme', 'i18n', 'core', 'services/device/native-ui.ts'],
  hooks: ['models', 'services', 'i18n', 'core'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map(path => `./${path}`),
}));

const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles the whole barrel file.',
}));

const STALE_HOOK_IMPORT = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message:
    'React 19.2 never updates its callback inside memo, and so inside observer.',
};

function restrictImports(...patterns) {
  return [
    'error',
    {
      paths: [...BARREL_IMPORTS, STALE_HOOK_IMPORT],
      patterns: ['tronweb', '@dev/*', '@test/*', ...patterns],
    },
  ];
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android', 'ios', 'dist', 'coverage', '*_pb.ts'],
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
    'import/internal-regex': '^@(app|assets|dev|test)/',
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-default-export': 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
        'newlines-between': 'always',
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'sort-imports': ['error', {ignoreDeclarationSort: true}],
    'no-bitwise': 'off',
    'no-console': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
    'react-native/no-single-element-style-arrays': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-shadow': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src', from: ['./dev', './test']},
            ],
          },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-restricted-imports': restrictImports(
          ...NATIVE_LIBRARIES,
          '@app/services/native/*',
        ),
      },
    },
    {
      files: ['src/core/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': restrictImports(
          'react*',
          '@react*',
          'mobx*',
        ),
      },
    },
    {
      files: ['src/services/native/**'],
      excludedFiles: ['*.test.*'],
      rules: {'@typescript-eslint/no-restricted-imports': restrictImports()},
    },
    {
      files: ['scripts/**', 'bench/**', 'e2e/**', 'test/**', '*.config.*'],
      env: {node: true},
      rules: {'no-console': 'off', 'import/no-default-export': 'off'},
    },
    {
      files: ['*.test.*'],
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};

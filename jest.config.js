const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@noble',
  '@scure',
  '@shopify',
  'd3-',
  'lucide-react-native',
  'mobx',
];

const sharedOptions = {
  transform: {'^.+\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [
      '<rootDir>/{src,dev,test}/**/*.test.tsx',
      '<rootDir>/src/services/native/**/*.test.ts',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-screen-tests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/native/', '/test/vectors/'],
    },
    {
      ...sharedOptions,
      displayName: 'vectors',
      testMatch: ['<rootDir>/test/vectors/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

// Published as ES modules, JSX or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@noble',
  '@shopify',
  'iconsax-react-native',
  'nativewind',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // The preset's is iOS. Most members have Android, and most branches are for it.
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/release/'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/noStyles.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.ts'],
  clearMocks: true,
  // A file's first test also compiles the screens that it opens.
  testTimeout: 120_000,
};

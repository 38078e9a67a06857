const ES_MODULE_PACKAGES = [
  '@exodus',
  '@formatjs',
  '@iconify-icons',
  '@nodable',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'supercluster',
  'uuid',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
];

const commonOptions = {
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')}))`,
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createPhoneProject(platform) {
  const presetTransform = require(`jest-expo/${platform}/jest-preset`).transform;
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': presetTransform['\\.[jt]sx?$'] },
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

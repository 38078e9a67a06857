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
  modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console.ts'],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      // React Compiler is on for our own code, so that tests run the components that ship.
      '^(?!.*node_modules).*\\.tsx?$': [
        transformer,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.mjs$': [transformer, { caller }],
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-layout.ts',
      '<rootDir>/test/support/phone-text-decoder.ts',
    ],
    // React Native's setImmediate is a microtask, so a fake timer must not hold it back.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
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

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'uniwind',
];

/** `.test.ts` files render nothing, so they run once, on Node. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,tools,plugins}/**/*.test.ts'],
  moduleNameMapper,
};

/** `.test.tsx` files render the app, and run under each phone's preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.tsx$'] : [],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.css$': '<rootDir>/test/emptyModule.js',
      ...moduleNameMapper,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  // Some tests play a whole workout through the screens.
  testTimeout: 120_000,
  // Each screen suite loads the whole app, so a worker is replaced before it exhausts its heap.
  workerIdleMemoryLimit: '1GB',
};

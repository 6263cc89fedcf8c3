// Only test/phone runs under Jest, once as each platform. The other tests use node:test and Playwright.
module.exports = {
  // The first render also compiles the screens.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    resolver: 'react-native-worklets/jest/resolver',
    // The file that Metro takes. The built one that Jest would take has lost its worklets.
    moduleNameMapper: {
      'handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/mocks.tsx'],
  })),
};

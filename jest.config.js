const inNode = (name) => ({
  displayName: name,
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'jest', platform: 'web', isServer: true } }] },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/nativeModules.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // Jest loads CommonJS only.
  moduleNameMapper: {
    '^lucide-react-native/(.*)': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
  },
});

module.exports = {
  projects: [
    inNode('unit'),
    {
      ...inNode('firebase'),
      setupFiles: ['<rootDir>/test/firebase/network.ts'],
      resolver: '<rootDir>/test/firebase/resolver.js',
    },
    inNode('native'),
    onPhone('ios'),
    onPhone('android'),
  ],
  testTimeout: 120_000,
};

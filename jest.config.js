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
});

module.exports = {
  projects: [inNode('unit'), inNode('firebase'), inNode('native'), onPhone('ios'), onPhone('android')],
  testTimeout: 60_000,
};

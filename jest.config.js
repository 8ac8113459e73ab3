// Expo's own fetch is a native module, which has no implementation under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

const roots = ['<rootDir>/src', '<rootDir>/dev'];

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { displayName: 'node', testEnvironment: 'node', roots, testMatch: ['**/*.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

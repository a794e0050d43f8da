// A zone far from Lisbon exposes any code that formats times in the phone's own zone.
process.env.TZ = 'America/Los_Angeles';
process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch: ['**/*.test.{js,ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/resetState.ts'],
    transform: { 'pins.+\\.png$': '<rootDir>/test/pinImageTransformer.js' },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest does not resolve pixel-ratio suffixes.
      '^@assets/pins/(.*)\\.png$': '<rootDir>/assets/pins/$1@3x.png',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  })),
};

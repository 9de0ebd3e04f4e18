// Test workers inherit the time zone.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@tamagui',
  '@shopify/flash-list',
  '@likashefqet',
  '@noble',
  '@scure',
  'lucide-react-native',
  'react-error-boundary',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/plugin/',
    '/babel-preset',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.js']),
    // Only the adapters and the entry point differ between the platforms.
    createProject('android', ['<rootDir>/src/adapters/*.test.js', '<rootDir>/index.test.js']),
  ],
};

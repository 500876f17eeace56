const { readdirSync } = require('node:fs');

const setupFiles = readdirSync(`${__dirname}/tests/phone/setup`).map(
  (name) => `<rootDir>/tests/phone/setup/${name}`,
);

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/tests/phone'],
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  setupFilesAfterEnv: setupFiles,
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@shopify|standard-navigation|react-error-boundary))',
    '/generated/.*\\.json$',
  ],
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 180_000 };

// UTC hides local-day defects, so the default zone is a US one with daylight saving time.
process.env.TZ = 'America/Chicago';

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      // These two packages ship only ES modules.
      transformIgnorePatterns: ['/node_modules/(?!(text-readability|syllable)/)'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo/android',
      roots: ['<rootDir>/test/native'],
    },
  ],
};

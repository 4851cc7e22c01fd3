// UTC hides local-day defects, so the default zone is a US one with daylight saving time.
process.env.TZ = 'America/Chicago';

module.exports = {
  testTimeout: 60_000,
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
      setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            // Reanimated is mocked, so its worklet transform would only cost time.
            presets: [['babel-preset-expo', { reanimated: false }]],
            // babel-preset-expo leaves import() to Metro, and Jest's CommonJS runtime cannot evaluate it.
            plugins: ['@babel/plugin-transform-dynamic-import'],
            caller: { name: 'metro', bundler: 'metro', platform: 'android' },
          },
        ],
      },
      clearMocks: true,
      fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
    },
  ],
};

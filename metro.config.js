const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Modules are evaluated on first use, so start-up skips the parts of each library that Home does not need.
// Both values are React Native's defaults. Expo's import transform starts more slowly; see docs/performance.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// The address is inlined into cached modules. Without this, a build would keep the address of the previous one.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_DIAGNOSTICS_URL ?? ''}`;

module.exports = config;

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** Unblocks INTERNET in app.json for the two builds that use a network. See docs/phones.md. */
module.exports = ({ config }) => {
  const usesNetwork = process.env.GLADHAND_DEBUG_BUILD === '1' || Boolean(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL);
  if (!usesNetwork) return config;

  const blockedPermissions = config.android.blockedPermissions.filter((name) => name !== INTERNET_PERMISSION);
  return { ...config, android: { ...config.android, blockedPermissions } };
};

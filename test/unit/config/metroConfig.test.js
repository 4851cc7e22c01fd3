import { execFileSync } from 'node:child_process';

function getCacheVersion(diagnosticsUrl) {
  const env = { ...process.env, EXPO_PUBLIC_DIAGNOSTICS_URL: diagnosticsUrl };
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    env,
    encoding: 'utf8',
  });
}

test('a default build does not reuse modules compiled with a diagnostics address', () => {
  expect(getCacheVersion('')).not.toBe(getCacheVersion('https://example.com/events'));
});

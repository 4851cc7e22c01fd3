import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';

import { darkPalette, lightPalette } from '../../../constants/palette';
import packageJson from '../../../package.json';
import packageLock from '../../../package-lock.json';
import webManifest from '../../../public/manifest.json';

const INTROSPECTION_TIMEOUT_MS = 120_000;
const APP_ID = 'app.gladhand.study';
const INTERNET = 'android.permission.INTERNET';
const VIBRATE = 'android.permission.VIBRATE';
const ICON_SIZE = { width: 1024, height: 1024 };
const PNG_HEADER_OFFSETS = { width: 16, height: 20, colorType: 25 };
const PNG_ALPHA_FLAG = 4;

async function introspectConfig(variables = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables } },
  );
  const config = JSON.parse(stdout);
  return { config, ...config._internal.modResults };
}

async function listLibraryPermissions() {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}

/** Applies the manifest merger's rule: the app's and the libraries' permissions, less those that the app removes. */
async function listMergedPermissions(appManifest) {
  const removedNames = appManifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] === 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  const names = new Set([
    ...AndroidConfig.Permissions.getPermissions(appManifest),
    ...(await listLibraryPermissions()),
  ]);
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

function readPngHeader(path) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(PNG_HEADER_OFFSETS.width),
    height: bytes.readUInt32BE(PNG_HEADER_OFFSETS.height),
    hasAlpha: Boolean(bytes[PNG_HEADER_OFFSETS.colorType] & PNG_ALPHA_FLAG),
  };
}

let config, android, ios;

beforeAll(async () => {
  ({ config, android, ios } = await introspectConfig());
}, INTROSPECTION_TIMEOUT_MS);

describe('identity', () => {
  test('both platforms have the same identifier', () => {
    expect([config.android.package, config.ios.bundleIdentifier]).toEqual([APP_ID, APP_ID]);
  });

  test('both launchers show the name Gladhand', () => {
    expect(android.strings.resources.string).toContainEqual({ $: { name: 'app_name' }, _: 'Gladhand' });
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Gladhand');
  });

  test('the version is that of package.json', () => {
    expect(config.version).toBe(packageJson.version);
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
  });

  test('both platforms have the same build number', () => {
    expect(ios.infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
  });
});

describe('artwork', () => {
  test('the icon is opaque, as the App Store requires', () => {
    expect(readPngHeader(config.icon)).toEqual({ ...ICON_SIZE, hasAlpha: false });
  });

  test.each(['foregroundImage', 'monochromeImage'])('the adaptive icon has a transparent %s', (layerName) => {
    expect(readPngHeader(config.android.adaptiveIcon[layerName])).toEqual({ ...ICON_SIZE, hasAlpha: true });
  });

  test('the splash image is transparent, so that it suits both backgrounds', () => {
    const [, { image }] = config.plugins.find(([name]) => name === 'expo-splash-screen');

    expect(readPngHeader(image).hasAlpha).toBe(true);
  });

  test('both platforms launch with the splash screen', () => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);

    expect(attributes['android:theme']).toBe('@style/Theme.App.SplashScreen');
    expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
  });

  test.each(webManifest.icons)('web icon $src measures $sizes', ({ src, sizes }) => {
    const { width, height } = readPngHeader(`public${src}`);

    expect(`${width}x${height}`).toBe(sizes);
  });
});

describe("the palette's band", () => {
  test('colours the Android icon, splash screen and theme', () => {
    expect(AndroidConfig.Colors.getColorsAsObject(android.colors)).toEqual({
      iconBackground: lightPalette.band,
      splashscreen_background: lightPalette.band,
      colorPrimary: lightPalette.band,
    });
  });

  test('colours the splash screen in dark mode', () => {
    expect(AndroidConfig.Colors.getColorsAsObject(android.colorsNight)).toEqual({
      splashscreen_background: darkPalette.band,
    });
  });

  test('colours the browser toolbar and the installed web app', () => {
    expect(config.web.themeColor).toBe(lightPalette.band);
    expect(webManifest).toMatchObject({ theme_color: lightPalette.band, background_color: lightPalette.band });
  });
});

describe('permissions', () => {
  test("the scan of the libraries finds expo-haptics' permission", async () => {
    expect(await listLibraryPermissions()).toContain(VIBRATE);
  });

  test('the default Android build has only VIBRATE', async () => {
    expect(await listMergedPermissions(android.manifest)).toEqual([VIBRATE]);
  });

  test.each([
    ['GLADHAND_DEBUG_BUILD', '1'],
    ['EXPO_PUBLIC_DIAGNOSTICS_URL', 'https://diagnostics.invalid/events'],
  ])(
    '%s adds only INTERNET',
    async (name, value) => {
      const variant = await introspectConfig({ [name]: value });

      expect(await listMergedPermissions(variant.android.manifest)).toEqual([INTERNET, VIBRATE]);
    },
    INTROSPECTION_TIMEOUT_MS,
  );

  test('iOS has no permission prompt and no entitlement', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(ios.entitlements).toEqual({});
  });
});

describe('system backup', () => {
  test('Android backs up all app data, with no exclusion rules', () => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

    expect(attributes['android:allowBackup']).toBe('true');
    expect(attributes).not.toHaveProperty('android:fullBackupContent');
    expect(attributes).not.toHaveProperty('android:dataExtractionRules');
  });

  test("iOS backs up AsyncStorage's directory", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

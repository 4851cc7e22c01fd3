import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_RELATIVE_PATHS = ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe'];

const DISABLED_FEATURES = [
  // The address bar's popups would take over a second of CPU time in every new browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list, so its network and stability entries are repeated here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function joinPaths(directories, relativePaths) {
  return relativePaths.flatMap((relativePath) =>
    directories.filter(Boolean).map((directory) => join(directory, relativePath)),
  );
}

function findChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
    return configuredPath;
  }

  const pathDirectories = process.env.PATH?.split(delimiter) ?? [];
  const windowsRoots = WINDOWS_ROOT_VARIABLES.map((name) => process.env[name]);
  const executablePath = [
    ...joinPaths(pathDirectories, EXECUTABLE_NAMES),
    ...MACOS_PATHS,
    ...joinPaths(windowsRoots, WINDOWS_RELATIVE_PATHS),
  ].find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `No browser found on PATH (${EXECUTABLE_NAMES.join(', ')}) or in the default install directories. ` +
        'Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Playwright launch options for the installed browser, so that no browser download is needed. */
export const chromiumLaunchOptions = {
  executablePath: findChromiumPath(),
  args: ['--disable-background-networking', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};

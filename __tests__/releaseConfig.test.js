import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { packages } from '../package-lock.json';

const ROOT_DIRECTORY = join(__dirname, '..');
const CONFIG_INPUTS = ['app.config.js', 'package.json', 'assets/images', 'constants', 'locales', 'plugins'];
const PREBUILD_TIMEOUT_MS = 10 * 60 * 1000;
const INTERNET = 'android.permission.INTERNET';
const ARABIC_SENTENCE = /^[\u0600-\u06ff ]+\.$/;

let projectDirectory;
/** The Info.plist and entitlements after every config plugin has run. */
let iosResults;

function runExpo(...commandArguments) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const readAndroidXml = (path) => XML.readXMLAsync({ path: join(projectDirectory, 'android/app/src', path) });

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidXml('main/AndroidManifest.xml'));
}

function listPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    mergeRule: $['tools:node'],
  }));
}

/** Merges the main manifest with those of the npm packages. Maven libraries are not on disk before a build. */
async function listReleasePermissions() {
  const libraryManifests = Object.keys(packages)
    .map((directory) => join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => XML.readXMLAsync({ path }));
  const libraryPermissions = (await Promise.all(libraryManifests)).flatMap(listPermissions);
  const appPermissions = listPermissions(await readAndroidXml('main/AndroidManifest.xml'));

  const names = new Set([...libraryPermissions, ...appPermissions].map(({ name }) => name));
  for (const { name, mergeRule } of appPermissions) if (mergeRule === 'remove') names.delete(name);
  return [...names].sort();
}

// Prebuild takes its template from the expo package, and needs neither the network nor a platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'aasal-prebuild-'));
  for (const path of CONFIG_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo('prebuild', '--no-install');
  iosResults = JSON.parse(runExpo('config', '--type', 'introspect', '--json')).ios;
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('a release has no INTERNET permission', async () => {
    expect(await listReleasePermissions()).not.toContain(INTERNET);
  });

  test('a release has only the permissions that the app uses', async () => {
    expect(await listReleasePermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build keeps INTERNET, for Metro', async (buildType) => {
    const permissions = listPermissions(await readAndroidXml(`${buildType}/AndroidManifest.xml`));
    expect(permissions).toContainEqual({ name: INTERNET, mergeRule: 'replace' });
  });

  test('cloud backup is off', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test("device-to-device transfer excludes AsyncStorage's database", async () => {
    const { 'data-extraction-rules': rules } = await readAndroidXml('main/res/xml/data_extraction_rules.xml');
    expect((await readApplication()).$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    expect(rules['device-transfer'][0].exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  });

  test('Firebase is not initialized at start-up', async () => {
    expect((await readApplication()).provider).toContainEqual({
      $: { 'android:name': 'com.google.firebase.provider.FirebaseInitProvider', 'tools:node': 'remove' },
    });
  });

  test('the layout is forced right to left', async () => {
    const { resources } = await readAndroidXml('main/res/values/strings.xml');
    expect((await readApplication()).$['android:supportsRtl']).toBe('true');
    expect(resources.string.find(({ $ }) => $.name === 'ExpoLocalization_forcesRTL')._).toBe('true');
  });
});

describe('iOS', () => {
  const USAGE_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];

  test('the only entitlement is for time-sensitive notifications, so there is none for push', () => {
    expect(iosResults.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  test('there is no background mode', () => {
    expect(iosResults.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('only foreground location and motion have a permission text', () => {
    const usageKeys = Object.keys(iosResults.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual(USAGE_KEYS);
  });

  test.each(USAGE_KEYS)('%s is in Arabic', (key) => {
    expect(iosResults.infoPlist[key]).toMatch(ARABIC_SENTENCE);
  });

  test('stored data is excluded from iCloud backup', () => {
    expect(iosResults.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the layout is forced right to left', () => {
    expect(iosResults.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  });

  test('an iPad stays upright, the orientation to which the compass heading refers', () => {
    expect(iosResults.infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('the display name is Arabic while the Xcode project has an ASCII name', () => {
    expect(iosResults.infoPlist.CFBundleDisplayName).toBe('آصال');
    expect(existsSync(join(projectDirectory, 'ios/aasal.xcodeproj'))).toBe(true);
  });
});

const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, [INTERNET]);
  // A build type's manifest outranks the main one, so "replace" overrides the "remove" there.
  document.manifest['uses-permission'].push({ $: { 'android:name': INTERNET, 'tools:node': 'replace' } });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

async function updateDebugManifests(modConfig) {
  for (const buildType of DEBUG_BUILD_TYPES) {
    await addInternetPermission(
      join(modConfig.modRequest.platformProjectRoot, `app/src/${buildType}/AndroidManifest.xml`),
    );
  }
  return modConfig;
}

/** Restores the blocked INTERNET permission in debug builds, which load their bundle from Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, ['android', updateDebugManifests]);
};

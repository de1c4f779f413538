const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutFirebaseInitialization(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );

    // This content provider would initialize Firebase when the process starts.
    const providerName = 'com.google.firebase.provider.FirebaseInitProvider';
    const otherProviders = (application.provider ?? []).filter(({ $ }) => $['android:name'] !== providerName);
    application.provider = [
      ...otherProviders,
      { $: { 'android:name': providerName, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
}

/** expo-notifications sets up remote push on both platforms, and has no option to leave it out. */
module.exports = function withoutRemotePush(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutFirebaseInitialization]);
};

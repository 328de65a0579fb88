import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withFirebaseMessagingOff: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });

/**
 * Reminders are local, but expo-notifications prepares every app for push. This undoes that.
 * List it before expo-notifications in app.json: the plugin listed first edits a file last.
 */
const withoutPush: ConfigPlugin = (config) => withFirebaseMessagingOff(withoutPushEntitlement(config));

export default withoutPush;

const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const ACTIVITY_NAME = '.PrivacyPolicyActivity';

// Android 13 and earlier send this intent.
const ACTIVITY = {
  $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'true' },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

// Android 14 and later send this one, and grant no health permission to an app that lacks it.
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function upsertElement(elements, element) {
  const name = element.$['android:name'];
  return [...elements.filter((existing) => existing.$['android:name'] !== name), element];
}

function withRationaleIntents(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(
      application['activity-alias'] ?? [],
      ACTIVITY_ALIAS,
    );
    return modConfig;
  });
}

/**
 * Shows the privacy policy when Health Connect asks for it. This replaces the plugin of
 * react-native-health-connect, which sends both intents to MainActivity, where JavaScript cannot
 * see them.
 */
module.exports = function withHealthConnectRationale(config) {
  const sourceDirectory = `java/${config.android.package.replaceAll('.', '/')}`;
  return withPlugins(config, [
    withRationaleIntents,
    [withAndroidFile, { fileName: 'PrivacyPolicyActivity.kt', directory: sourceDirectory }],
    [withAndroidFile, { fileName: 'activity_privacy_policy.xml', directory: 'res/layout' }],
    [withAndroidFile, { fileName: 'privacy_policy.xml', directory: 'res/values' }],
  ]);
};

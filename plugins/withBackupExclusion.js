const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

// The flag on the directory covers everything in it. No Expo library can set it.
const EXCLUSION_SWIFT = `    do {
      var diariesUrl = URL.documentsDirectory.appendingPathComponent("diaries", isDirectory: true)
      try FileManager.default.createDirectory(at: diariesUrl, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try diariesUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/diaries from backup: %@", error.localizedDescription)
    }

`;

function withICloudExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUSION_SWIFT)) return modConfig;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error('AppDelegate.swift has no application(_:didFinishLaunchingWithOptions:)');
    }
    modConfig.modResults.contents = contents.replace(LAUNCH_METHOD_PATTERN, `$&${EXCLUSION_SWIFT}`);
    return modConfig;
  });
}

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** Keeps the diary out of both platforms' system backups. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    withICloudExclusion,
    withDataExtractionRules,
    [withAndroidFile, { fileName: 'data_extraction_rules.xml', directory: 'res/xml' }],
  ]);
};

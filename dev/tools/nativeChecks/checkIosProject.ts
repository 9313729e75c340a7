import assert from 'node:assert/strict';
import { assertSameMembers, findCaptures, readText } from './assertions';

// The app never asks for the last four, but App Store Connect requires a string for each API that
// a library links.
const USAGE_DESCRIPTION_KEYS = [
  'NSHealthShareUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMotionUsageDescription',
  'NSCameraUsageDescription',
];

// expo-dev-client removes this key from a release build.
const DEVELOPMENT_KEY = 'NSLocalNetworkUsageDescription';

/** Returns the string, or the array of strings, at each occurrence of `key`. */
function readStrings(plist: string, key: string): string[] {
  const valuePattern = new RegExp(
    `<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`,
    'gs',
  );
  return findCaptures(findCaptures(plist, valuePattern).join(), /<string>(.*?)<\/string>/gs);
}

function checkUsageDescriptions(infoPlist: string): void {
  const keys = findCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  assertSameMembers(keys, [...USAGE_DESCRIPTION_KEYS, DEVELOPMENT_KEY], 'iOS usage descriptions');
  for (const key of USAGE_DESCRIPTION_KEYS) {
    assert.match(readStrings(infoPlist, key).join(), /^Laurel .+\.$/, `${key} has a default text`);
  }
}

function checkBackgroundModes(infoPlist: string): void {
  assertSameMembers(
    readStrings(infoPlist, 'UIBackgroundModes'),
    ['location', 'processing'],
    'iOS background modes',
  );
  assertSameMembers(
    readStrings(infoPlist, 'BGTaskSchedulerPermittedIdentifiers'),
    ['com.expo.modules.backgroundtask.processing'],
    'iOS background task identifiers',
  );
}

export function checkIosProject(appDirectory: string): void {
  const infoPlist = readText(appDirectory, 'Info.plist');
  checkUsageDescriptions(infoPlist);
  checkBackgroundModes(infoPlist);
  assertSameMembers(
    findCaptures(readText(appDirectory, 'Laurel.entitlements'), /<key>(.*?)<\/key>/g),
    ['com.apple.developer.healthkit'],
    'iOS entitlements',
  );
  assertSameMembers(
    readStrings(readText(appDirectory, 'PrivacyInfo.xcprivacy'), 'NSPrivacyAccessedAPITypeReasons'),
    ['C617.1', 'CA92.1', '35F9.1', 'E174.1'],
    'iOS required-reason declarations',
  );
  assert.match(
    readText(appDirectory, 'AppDelegate.swift'),
    /didFinishLaunchingWithOptions.*"diaries".*isExcludedFromBackup = true.*startReactNative/s,
    'AppDelegate.swift must exclude Documents/diaries from backup before React Native starts',
  );
}

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { dependencies } from '../../../package.json';
import { assertSameMembers, findCaptures, readText } from './assertions';
import { TEST_MAPS_API_KEY } from './expoCli';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Application = AndroidConfig.Manifest.ManifestApplication;

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.READ_ACTIVE_CALORIES_BURNED',
  'health.READ_DISTANCE',
  'health.READ_EXERCISE',
  'health.READ_EXERCISE_ROUTES',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HEART_RATE',
  'health.READ_TOTAL_CALORIES_BURNED',
].map((name) => `android.permission.${name}`);

const PRIVACY_ACTIVITY = '.PrivacyPolicyActivity';

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) =>
      findCaptures(readText(manifestPath), /<uses-permission[^>]*android:name="([^"]+)"/g),
    );
}

function checkPermissions({ manifest }: Manifest): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assertSameMembers([...permissions], EXPECTED_PERMISSIONS, 'Android permissions');
}

function checkBackupExclusion(application: Application, mainDirectory: string): void {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readText(mainDirectory, 'res/xml/data_extraction_rules.xml');
  for (const tag of ['cloud-backup', 'device-transfer']) {
    const section = findCaptures(rules, new RegExp(`<${tag}>(.*)</${tag}>`, 'gs')).join();
    assertSameMembers(
      findCaptures(section, /<exclude domain="(\w+)" path="\."/g),
      ['root', 'file', 'database', 'sharedpref', 'external'],
      `Domains excluded from ${tag}`,
    );
  }
}

/** Returns the activity that each intent filter with `action` opens. */
function findActivityNames(application: Application, action: string): string[] {
  return [...(application.activity ?? []), ...(application['activity-alias'] ?? [])]
    .filter((element) =>
      element['intent-filter']?.some((intentFilter) =>
        intentFilter.action?.some(({ $: attributes }) => attributes['android:name'] === action),
      ),
    )
    .flatMap(
      ({ $: attributes }) =>
        attributes?.['android:targetActivity'] ?? attributes?.['android:name'] ?? [],
    );
}

function checkPrivacyActivity(application: Application, mainDirectory: string): void {
  for (const action of [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ]) {
    assertSameMembers(findActivityNames(application, action), [PRIVACY_ACTIVITY], action);
  }
  assert.match(
    readText(mainDirectory, 'java/app/laurel/diary/PrivacyPolicyActivity.kt'),
    /^package app\.laurel\.diary\n.*class PrivacyPolicyActivity.*R\.layout\.activity_privacy_policy/s,
  );
  assert.match(
    readText(mainDirectory, 'res/layout/activity_privacy_policy.xml'),
    /@string\/privacy_policy"/,
  );
  assert.match(readText(mainDirectory, 'res/values/privacy_policy.xml'), /name="privacy_policy"/);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
    AndroidConfig.Manifest;
  const mainDirectory = path.join(projectDirectory, 'app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  checkPermissions(manifest);
  checkBackupExclusion(getMainApplicationOrThrow(manifest), mainDirectory);
  checkPrivacyActivity(getMainApplicationOrThrow(manifest), mainDirectory);
  assert.equal(
    getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    TEST_MAPS_API_KEY,
  );
  assert.match(readText(projectDirectory, 'gradle.properties'), /^android\.minSdkVersion=26$/m);
}

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { introspectNativeConfig } from './expoCli.js';

const NODE_MODULES_DIRECTORY = path.join(import.meta.dirname, '../../node_modules');

// docs/building.md gives the reason for each entry of these lists.
const WATCH_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
const PHONE_PERMISSIONS = [
  ...WATCH_PERMISSIONS,
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_STEPS',
];
const IOS_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
const IOS_ENTITLEMENTS = {
  'com.apple.developer.healthkit': true,
  'com.apple.developer.usernotifications.time-sensitive': true,
};

function readLibraryManifests(projectDirectory) {
  const { dependencies } = JSON.parse(readFileSync(path.join(projectDirectory, 'package.json')));
  const manifestPaths = Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(
    manifestPaths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

/** Merges permissions as Gradle does: the union of all manifests, minus the removal markers. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  }
  return [...names].sort();
}

function listElementNames(elements = []) {
  return elements.map((element) => element.$['android:name']);
}

async function checkAndroidManifest(projectDirectory, appManifest, expectedPermissions) {
  const libraryManifests = await readLibraryManifests(projectDirectory);
  assert.deepEqual(
    mergePermissions([appManifest, ...libraryManifests]),
    expectedPermissions.toSorted(),
  );
  const [application] = appManifest.manifest.application;
  assert.equal(application.$['android:supportsRtl'], 'false');
  assert.deepEqual(listElementNames(application.service), [
    'com.wearconnectivity.WearConnectivityTask',
  ]);
}

export async function checkNativeConfig({ phoneDirectory, watchDirectory }) {
  const phone = introspectNativeConfig(phoneDirectory);
  const { infoPlist, entitlements } = phone.ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_DESCRIPTION_KEYS);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert.deepEqual(entitlements, IOS_ENTITLEMENTS);
  await checkAndroidManifest(phoneDirectory, phone.android.manifest, PHONE_PERMISSIONS);

  const watchManifest = introspectNativeConfig(watchDirectory).android.manifest;
  await checkAndroidManifest(watchDirectory, watchManifest, WATCH_PERMISSIONS);
  assert.deepEqual(listElementNames(watchManifest.manifest['uses-feature']), [
    'android.hardware.type.watch',
  ]);
  assert.equal(
    watchManifest.manifest.$.package,
    phone.android.manifest.manifest.$.package,
    'Wear OS delivers messages only between apps with the same android.package',
  );
}

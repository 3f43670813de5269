import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { difference, union } from 'es-toolkit';
import { expo } from '../support/expoCli.ts';

const root = resolve(import.meta.dirname, '../..');
const libraries = Object.keys(JSON.parse(readFileSync(join(root, 'app/package.json'), 'utf8')).dependencies);

/** What the app's libraries declare in a file of theirs, which a native build merges with the app's own. */
const declaredIn = (file: string, pattern: RegExp) =>
  libraries
    .map((name) => join(root, 'node_modules', name, file))
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(pattern) ?? []);

const checkIos = ({ bundleIdentifier, privacyManifests }, { infoPlist, entitlements }) => {
  assert(bundleIdentifier);
  assert(infoPlist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('pleat')));
  assert.equal(infoPlist.ITSAppUsesNonExemptEncryption, false);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, false, 'A right-to-left layout would mirror every outfit');
  assert(entitlements['aps-environment']);

  // Without the text for adding photos, Save Image in the share sheet ends the app.
  const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    prompts.sort(),
    ['Camera', 'PhotoLibraryAdd', 'PhotoLibrary'].map((use) => `NS${use}UsageDescription`),
  );
  for (const key of prompts) assert.match(infoPlist[key], /^Pleat /);

  const used = declaredIn('ios/PrivacyInfo.xcprivacy', /NSPrivacyAccessedAPICategory\w+/g);
  const explained = privacyManifests.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  assert.deepEqual(difference(used, explained), [], 'The privacy manifest must explain every API that a library uses');
};

const checkAndroid = (config, { manifest }) => {
  assert(config.package);
  const [application] = manifest.application;
  assert.match(JSON.stringify(application), /"android:scheme":"pleat"/);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.match(application.$['android:dataExtractionRules'], /secure_store/);

  const named = (permissions) => permissions.map(({ $ }) => $['android:name']);
  const own = manifest['uses-permission'];
  const merged = declaredIn('android/src/main/AndroidManifest.xml', /(?<=<uses-permission\s+android:name=")[^"]+/g);
  const asked = difference(union(named(own), merged), named(own.filter(({ $ }) => $['tools:node'] === 'remove')));
  // The picker opens the camera on Android 9 and older only with the right to write to storage.
  const needed = [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ];
  assert.deepEqual(
    asked.sort(),
    needed.map((name) => `android.permission.${name}`),
  );
};

/** Runs the config plugins as a store build would, and reads the native settings that they produce. */
export const checkNativeSettings = async () => {
  const { _internal, ...config } = JSON.parse(await expo('app', ['config', '--type', 'introspect', '--json']));
  checkIos(config.ios, _internal.modResults.ios);
  checkAndroid(config.android, _internal.modResults.android.manifest);
  for (const asset of JSON.stringify(config).match(/\.\/assets\/[^"]+/g)) {
    assert(existsSync(join(root, 'app', asset)), `app.json names ${asset}, which does not exist`);
  }
  console.log('app.json: every plugin runs; links, permissions and the privacy manifest are in place');
};

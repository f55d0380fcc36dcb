import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { formatIssueLink } from '@tracker/domain';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: join(ROOT_DIRECTORY, 'apps/mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest, which introspection does not do. */
function getLibraryPermissions() {
  const pattern = '{.,apps/mobile}/node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';
  return globSync(pattern, { cwd: ROOT_DIRECTORY }).flatMap((path) => {
    const libraryManifest = readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
    return [...libraryManifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name);
  });
}

test('the Android app has only the permissions that it uses', () => {
  const permissions = new Set(getLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  assert.deepEqual([...permissions].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test("Android's cloud backup is off, since a restored token cannot be decrypted", () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the Android app receives shares and links', () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const actions = intentFilters.map(({ action }) => action[0].$['android:name'].split('.').at(-1));

  assert.deepEqual([...new Set(actions)].sort(), ['MAIN', 'SEND', 'SEND_MULTIPLE', 'VIEW']);
});

test('the iOS app has the App Group that its share extension writes to', () => {
  assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], ['group.app.solotracker.mobile']);
});

test('the iOS app registers the scheme of issue links', () => {
  const [scheme] = formatIssueLink('id').split(':');

  assert.ok(ios.infoPlist.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes(scheme)));
});

const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

test('the iOS app has only the usage descriptions that it needs', () => {
  assert.deepEqual(usageDescriptions.map(([key]) => key).sort(), [
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("no iOS usage description is a plugin's default", () => {
  for (const [, description] of usageDescriptions) assert.match(description, /^Solo Tracker /);
});

import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

function readText(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

const manifest = JSON.parse(readText('apps/mobile/app.json')).expo.ios.privacyManifests;

test('the manifest declares the data types that docs/privacy.md lists', () => {
  const declaredTypes = manifest.NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType);

  assert.deepEqual(declaredTypes, readText('docs/privacy.md').match(/NSPrivacyCollectedDataType\w+/g));
});

test('the manifest declares no tracking', () => {
  assert.doesNotMatch(JSON.stringify(manifest), /Tracking":true/);
});

test("the manifest gives a reason for each API category in a library's manifest", () => {
  const patterns = [
    'node_modules/{*,@*/*}/ios/PrivacyInfo.xcprivacy',
    'node_modules/react-native/**/PrivacyInfo.xcprivacy',
  ];
  const libraryManifests = globSync(patterns, { cwd: ROOT_DIRECTORY }).map(readText).join('');

  assert.deepEqual(
    new Set(manifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType)),
    new Set(libraryManifests.match(/NSPrivacyAccessedAPICategory\w+/g)),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getFileExtension, resolveMimeType } from './file-types.ts';

for (const [fileName, reportedMimeType, expected] of [
  ['IMG_1.HEIC', null, 'image/heic'],
  ['IMG_1.HEIC', 'image/jpeg', 'image/jpeg'],
  ['crash.log', 'application/octet-stream', 'text/plain'],
  ['scene.glb', 'model/gltf-binary', 'model/gltf-binary'],
  ['core', null, 'application/octet-stream'],
]) {
  test(`${fileName} reported as ${reportedMimeType} has the MIME type ${expected}`, () => {
    assert.equal(resolveMimeType(fileName, reportedMimeType), expected);
  });
}

for (const [mimeType, expected] of [
  ['video/quicktime', 'mov'],
  ['text/x-log', 'txt'],
  ['image/../../device.db', 'bin'],
  ['constructor', 'bin'],
]) {
  test(`the MIME type ${mimeType} has the extension ${expected}`, () => {
    assert.equal(getFileExtension(mimeType), expected);
  });
}

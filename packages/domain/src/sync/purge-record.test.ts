import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildRecord, TIMESTAMP } from '../../test/factories.ts';
import { RECORD_SCHEMAS, RECORD_TYPES, UNPURGEABLE_TYPES } from '../records/index.ts';
import { purgeRecord } from './purge-record.ts';

const TEXT = 'secret@example.com';
const IDENTIFIER_FIELDS = ['ownerId', 'recordType', 'field'];

/** A record with `TEXT` in every field whose schema accepts it. */
function buildFilledRecord(type) {
  const record = buildRecord(type);
  const entries = Object.keys(record)
    .filter((field) => !IDENTIFIER_FIELDS.includes(field))
    .flatMap((field) => [TEXT, [TEXT]].map((value) => ({ [field]: value })))
    .filter((changes) => RECORD_SCHEMAS[type].safeParse({ ...record, ...changes }).success);
  return Object.assign(record, ...entries);
}

for (const type of RECORD_TYPES.filter((candidate) => !UNPURGEABLE_TYPES.includes(candidate))) {
  test(`a purged record of ${type} holds no text`, () => {
    assert.doesNotMatch(JSON.stringify(purgeRecord(buildFilledRecord(type), TIMESTAMP)), /secret/);
  });
}

for (const type of RECORD_TYPES) {
  const isValid = !UNPURGEABLE_TYPES.includes(type);

  test(`a purged record of ${type} is ${isValid ? 'valid' : 'invalid'}`, () => {
    assert.equal(RECORD_SCHEMAS[type].safeParse(purgeRecord(buildRecord(type), TIMESTAMP)).success, isValid);
  });
}

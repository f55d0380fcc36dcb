import assert from 'node:assert/strict';

import { type AnyRecord, getFieldValue, getUniquenessKey, RELATIONS } from '@tracker/domain';

import { collectTexts, type WriteHistory } from './write-history.ts';

function assertNothingLost(records: AnyRecord[], history: WriteHistory) {
  const lostTexts = history.savedTexts.difference(history.overwrittenTexts).difference(collectTexts(records));
  assert.deepEqual([...lostTexts], [], `saved texts are missing: ${[...lostTexts].join(', ')}`);

  const lostIds = history.savedIds.difference(new Set(records.map((record) => record.id)));
  assert.deepEqual([...lostIds], [], `saved records are missing: ${[...lostIds].join(', ')}`);
}

function assertDeletionsRequested(recordsById: Map<string, AnyRecord>, history: WriteHistory) {
  for (const { type, id, deleted, deletionRootId } of recordsById.values()) {
    if (!deleted) continue;
    const root = recordsById.get(deletionRootId ?? id);
    assert.ok(root?.deleted && history.deletedIds.has(root.id), `no user deleted ${type} ${id} or its root`);
  }
}

function getUniqueKey(record: AnyRecord) {
  if (record.type === 'issues') return `issue number ${record.number} in ${record.projectId}`;
  if (record.deleted) return record.id;
  if (record.type === 'versions') return `version label ${getUniquenessKey(record.label)} in ${record.projectId}`;
  if (record.type === 'builds') return `build number ${getUniquenessKey(record.number)} in ${record.versionId}`;
  return record.id;
}

function assertUniqueKeys(records: AnyRecord[]) {
  for (const [key, group] of Map.groupBy(records, getUniqueKey)) assert.equal(group.length, 1, `duplicate ${key}`);
}

function assertReferencesValid(recordsById: Map<string, AnyRecord>) {
  for (const record of recordsById.values()) {
    if (record.deleted) continue;
    for (const { type, field } of RELATIONS.filter((relation) => relation.type === record.type)) {
      for (const id of [getFieldValue(record, field) ?? []].flat() as string[]) {
        assert.equal(recordsById.get(id)?.deleted, false, `${type}.${field} of ${record.id} has no target`);
      }
      for (const id of record.clearedReferences[field] ?? []) {
        assert.equal(recordsById.get(id)?.deleted, true, `${type}.${field} of ${record.id} was not put back`);
      }
    }
  }
}

function assertResolutionsMatchStages(records: AnyRecord[]) {
  for (const { id, stage, resolution } of records.filter((record) => record.type === 'issues')) {
    assert.equal(stage === 'closed', resolution !== null, `issue ${id} has stage ${stage}, resolution ${resolution}`);
  }
}

/** Throws when the server's final `records` break a guarantee. */
export function assertInvariants(records: AnyRecord[], history: WriteHistory) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  assertNothingLost(records, history);
  assertDeletionsRequested(recordsById, history);
  assertUniqueKeys(records);
  assertReferencesValid(recordsById);
  assertResolutionsMatchStages(records);
}

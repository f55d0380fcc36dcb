import assert from 'node:assert/strict';

import { type AnyRecord, getFieldValue, getUniquenessKey, RELATIONS } from '@tracker/domain';

import { collectTexts, type WriteHistory } from './write-history.ts';

function assertNothingLost(records: AnyRecord[], history: WriteHistory) {
  const purgedIds = new Set(records.filter((record) => record.purgedAt).map((record) => record.id));
  const savedTexts = new Set([...history.recordIdsByText].filter(([, id]) => !purgedIds.has(id)).map(([text]) => text));
  const lostTexts = savedTexts.difference(history.overwrittenTexts).difference(collectTexts(records));
  assert.deepEqual([...lostTexts], [], `saved texts are missing: ${[...lostTexts].join(', ')}`);

  const lostIds = history.savedIds.difference(new Set(records.map((record) => record.id)));
  assert.deepEqual([...lostIds], [], `saved records are missing: ${[...lostIds].join(', ')}`);
}

function assertDeletionsRequested(recordsById: Map<string, AnyRecord>, history: WriteHistory) {
  for (const { type, id, deleted, deletionRootId, purgedAt } of recordsById.values()) {
    if (!deleted || purgedAt) continue;
    const root = recordsById.get(deletionRootId ?? id);
    assert.ok(root?.deleted && history.deletedIds.has(root.id), `no user deleted ${type} ${id} or its root`);
  }
}

function getParentIds(record: AnyRecord) {
  if (record.type === 'text_conflicts') return [record.recordId];
  const relations = RELATIONS.filter(({ type, onDelete }) => type === record.type && onDelete === 'cascade');
  return relations.map(({ field }) => getFieldValue(record, field) as string);
}

function assertPurgesComplete(recordsById: Map<string, AnyRecord>, history: WriteHistory) {
  for (const record of recordsById.values()) {
    const name = `${record.type} ${record.id}`;
    const isExpected =
      history.purgedIds.has(record.id) || getParentIds(record).some((id) => recordsById.get(id)?.purgedAt);
    assert.equal(
      record.purgedAt !== null,
      isExpected,
      `${name} must be purged exactly if a user purged it or its parent`,
    );
    if (!isExpected) continue;
    assert.ok(record.deleted, `the purged ${name} is not deleted`);
    assert.doesNotMatch(JSON.stringify(record), /<text /, `the purged ${name} holds text`);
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
  assertPurgesComplete(recordsById, history);
  assertUniqueKeys(records);
  assertReferencesValid(recordsById);
  assertResolutionsMatchStages(records);
}

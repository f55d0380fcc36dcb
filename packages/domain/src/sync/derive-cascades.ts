import isEqual from 'fast-deep-equal';

import {
  type AnyRecord,
  getTargetIds,
  RECORD_TYPES,
  type RecordType,
  type Relation,
  RELATIONS,
} from '../records/index.ts';

/** The stored records, as they are before the write. */
export interface RecordSource {
  /** Returns those of `ids` that are deleted. */
  findDeletedRecords(type: RecordType, ids: string[]): Promise<AnyRecord[]>;
  /** Matches `targetIds` in the relation's field and in its `clearedReferences` entry. Includes deleted records. */
  findReferencingRecords(relation: Relation, targetIds: string[]): Promise<AnyRecord[]>;
}

export interface RecordChange {
  /** Undefined for a new record. */
  previous: AnyRecord | undefined;
  record: AnyRecord;
}

type ChangesById = Map<string, RecordChange>;

/** Maps the id of each deleted record to its `deletionRootId`. */
type DeletionRootIds = Map<string, string>;

function getDeletionRootId(record: AnyRecord | undefined): string | null {
  return record?.deleted ? (record.deletionRootId ?? record.id) : null;
}

function deriveDeletion(record: AnyRecord, relations: Relation[], deletionRootIds: DeletionRootIds): AnyRecord {
  const inheritedRootId = relations
    .flatMap((relation) => getTargetIds(record, relation))
    .map((parentId) => deletionRootIds.get(parentId))
    .find((rootId) => rootId !== undefined);
  const deletionRootId = getDeletionRootId(record) === record.id ? record.id : (inheritedRootId ?? null);
  const deleted = deletionRootId !== null;

  if (deleted === record.deleted && deletionRootId === record.deletionRootId) return record;
  return { ...record, deleted, deletionRootId };
}

function deriveReference(record: AnyRecord, relation: Relation, deletionRootIds: DeletionRootIds): AnyRecord {
  const targetIds = getTargetIds(record, relation);
  const clearedIds = targetIds.filter((id) => deletionRootIds.has(id));
  if (clearedIds.length === 0 && !record.clearedReferences[relation.field]) return record;

  const remainingIds = targetIds.filter((id) => !deletionRootIds.has(id));
  const clearedReferences = { ...record.clearedReferences, [relation.field]: clearedIds };
  if (clearedIds.length === 0) delete clearedReferences[relation.field];
  return {
    ...record,
    [relation.field]: relation.isArray ? remainingIds : (remainingIds[0] ?? null),
    clearedReferences,
  };
}

/** Adds the stored records that reference a target whose deletion state changes in this write. */
async function addReferencingRecords(source: RecordSource, changes: ChangesById, relation: Relation): Promise<void> {
  const targetIds = [...changes.values()]
    .filter(({ record }) => record.type === relation.targetType)
    .filter(({ previous, record }) => getDeletionRootId(previous) !== getDeletionRootId(record))
    .map(({ record }) => record.id);
  if (targetIds.length === 0) return;

  for (const record of await source.findReferencingRecords(relation, targetIds)) {
    if (!changes.has(record.id)) changes.set(record.id, { previous: record, record });
  }
}

/** Leaves out the stored targets that are not deleted, since they affect nothing. */
async function findTargets(
  source: RecordSource,
  changes: ChangesById,
  type: RecordType,
  ids: string[],
): Promise<AnyRecord[]> {
  const changedTargets = ids.flatMap((id) => changes.get(id)?.record ?? []).filter((target) => target.type === type);
  const storedIds = ids.filter((id) => !changes.has(id));
  if (storedIds.length === 0) return changedTargets;
  return [...changedTargets, ...(await source.findDeletedRecords(type, storedIds))];
}

/** Returns the changes of `type` that `relations` can affect, and which of their targets are deleted. */
async function loadAffectedChanges(
  source: RecordSource,
  changes: ChangesById,
  type: RecordType,
  relations: Relation[],
): Promise<{ affectedChanges: RecordChange[]; deletionRootIds: DeletionRootIds }> {
  for (const relation of relations) await addReferencingRecords(source, changes, relation);
  const affectedChanges = [...changes.values()].filter(({ record }) => record.type === type);

  const deletionRootIds: DeletionRootIds = new Map();
  for (const relation of relations) {
    const targetIds = new Set(affectedChanges.flatMap(({ record }) => getTargetIds(record, relation)));
    for (const target of await findTargets(source, changes, relation.targetType, [...targetIds])) {
      const rootId = getDeletionRootId(target);
      if (rootId !== null) deletionRootIds.set(target.id, rootId);
    }
  }
  return { affectedChanges, deletionRootIds };
}

function getRelations(type: RecordType, onDelete: Relation['onDelete']): Relation[] {
  return RELATIONS.filter((relation) => relation.type === type && relation.onDelete === onDelete);
}

/**
 * Extends a write with its consequences: descendants follow their parents' deletion state, and optional references
 * to deleted records are cleared or, after an undelete, put back. No field timestamp changes, so the device and the
 * server derive the same result. Returns only the records that differ from their stored state.
 */
export async function deriveCascades(source: RecordSource, directChanges: RecordChange[]): Promise<RecordChange[]> {
  const changes: ChangesById = new Map(directChanges.map((change) => [change.record.id, { ...change }]));

  for (const type of RECORD_TYPES) {
    const relations = getRelations(type, 'cascade');
    const { affectedChanges, deletionRootIds } = await loadAffectedChanges(source, changes, type, relations);
    for (const change of affectedChanges) change.record = deriveDeletion(change.record, relations, deletionRootIds);
  }

  for (const relation of RECORD_TYPES.flatMap((type) => getRelations(type, 'clear'))) {
    const { affectedChanges, deletionRootIds } = await loadAffectedChanges(source, changes, relation.type, [relation]);
    for (const change of affectedChanges) change.record = deriveReference(change.record, relation, deletionRootIds);
  }

  return [...changes.values()].filter(({ previous, record }) => !isEqual(previous, record));
}

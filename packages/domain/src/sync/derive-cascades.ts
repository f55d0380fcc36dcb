import isEqual from 'fast-deep-equal';

import {
  type AnyRecord,
  getTargetIds,
  RECORD_TYPES,
  type RecordType,
  type Relation,
  RELATIONS,
  type TextConflict,
} from '../records/index.ts';
import { ChangeSet, type RecordChange } from './change-set.ts';
import { purgeRecord } from './purge-record.ts';
import { LONG_TEXT_FIELDS } from './text-conflicts.ts';

/** The stored records, as they are before the write. */
export interface RecordSource {
  /** Returns those of `ids` that are deleted. */
  findDeletedRecords(type: RecordType, ids: string[]): Promise<AnyRecord[]>;
  /** Matches `targetIds` in the relation's field and in its `clearedReferences` entry. Includes deleted records. */
  findReferencingRecords(relation: Relation, targetIds: string[]): Promise<AnyRecord[]>;
}

/** The deleted records among the targets of some relations, by id. */
type DeletedTargets = Map<string, AnyRecord>;

function getDeletionRootId(record: AnyRecord | undefined): string | null {
  return record?.deleted ? (record.deletionRootId ?? record.id) : null;
}

function deriveDeletion(record: AnyRecord, relations: Relation[], deletedTargets: DeletedTargets): AnyRecord {
  const deletedParents = relations
    .flatMap((relation) => getTargetIds(record, relation))
    .flatMap((parentId) => deletedTargets.get(parentId) ?? []);
  const purgedAt = record.purgedAt ?? deletedParents.find((parent) => parent.purgedAt)?.purgedAt;
  if (purgedAt) return purgeRecord(record, purgedAt);

  const deletionRootId = getDeletionRootId(record) === record.id ? record.id : getDeletionRootId(deletedParents[0]);
  const deleted = deletionRootId !== null;

  if (deleted === record.deleted && deletionRootId === record.deletionRootId) return record;
  return { ...record, deleted, deletionRootId };
}

function deriveReference(record: AnyRecord, relation: Relation, deletedTargets: DeletedTargets): AnyRecord {
  const targetIds = getTargetIds(record, relation);
  const clearedIds = targetIds.filter((id) => deletedTargets.has(id));
  if (clearedIds.length === 0 && !record.clearedReferences[relation.field]) return record;

  const remainingIds = targetIds.filter((id) => !deletedTargets.has(id));
  const clearedReferences = { ...record.clearedReferences, [relation.field]: clearedIds };
  if (clearedIds.length === 0) delete clearedReferences[relation.field];
  return {
    ...record,
    [relation.field]: relation.isArray ? remainingIds : (remainingIds[0] ?? null),
    clearedReferences,
  };
}

function isNewlyPurged({ previous, record }: RecordChange): boolean {
  return Boolean(record.purgedAt) && !previous?.purgedAt;
}

function affectsReferencingRecords(change: RecordChange, { onDelete }: Relation): boolean {
  const { previous, record } = change;
  if (onDelete === 'clear') return (previous?.deleted ?? false) !== record.deleted;
  return getDeletionRootId(previous) !== getDeletionRootId(record) || isNewlyPurged(change);
}

/** Adds the stored records that reference a target whose deletion state changes in this write. */
async function addReferencingRecords(source: RecordSource, changes: ChangeSet, relation: Relation): Promise<void> {
  const targetIds = changes
    .getChangesOfType(relation.targetType)
    .filter((change) => affectsReferencingRecords(change, relation))
    .map(({ record }) => record.id);
  if (targetIds.length === 0) return;

  for (const record of await source.findReferencingRecords(relation, targetIds)) {
    if (!changes.findChange(record.id)) changes.setChange({ previous: record, record });
  }
}

/** Leaves out the stored targets that are not deleted, since they affect nothing. */
async function findTargets(
  source: RecordSource,
  changes: ChangeSet,
  type: RecordType,
  ids: string[],
): Promise<AnyRecord[]> {
  const changedTargets = ids
    .flatMap((id) => changes.findChange(id)?.record ?? [])
    .filter((target) => target.type === type);
  const storedIds = ids.filter((id) => !changes.findChange(id));
  if (storedIds.length === 0) return changedTargets;
  return [...changedTargets, ...(await source.findDeletedRecords(type, storedIds))];
}

/** Returns the changes of `type` that `relations` can affect, and which of their targets are deleted. */
async function loadAffectedChanges(
  source: RecordSource,
  changes: ChangeSet,
  type: RecordType,
  relations: Relation[],
): Promise<{ affectedChanges: RecordChange[]; deletedTargets: DeletedTargets }> {
  for (const relation of relations) await addReferencingRecords(source, changes, relation);
  const affectedChanges = changes.getChangesOfType(type);

  const deletedTargets: DeletedTargets = new Map();
  for (const relation of relations) {
    const targetIds = new Set(affectedChanges.flatMap(({ record }) => getTargetIds(record, relation)));
    for (const target of await findTargets(source, changes, relation.targetType, [...targetIds])) {
      if (target.deleted) deletedTargets.set(target.id, target);
    }
  }
  return { affectedChanges, deletedTargets };
}

/** A text conflict outlives the deletion of its record, which may be undone, but not the purge. */
async function purgeTextConflicts(source: RecordSource, changes: ChangeSet): Promise<void> {
  const targetTypes = new Set<string>();
  for (const change of changes.getAllChanges()) {
    if (change.record.type === 'text_conflicts') targetTypes.add(change.record.recordType);
    else if (isNewlyPurged(change)) targetTypes.add(change.record.type);
  }

  for (const targetType of RECORD_TYPES.filter((type) => type in LONG_TEXT_FIELDS && targetTypes.has(type))) {
    const relation: Relation = { type: 'text_conflicts', field: 'recordId', targetType, onDelete: 'cascade' };
    const { affectedChanges, deletedTargets } = await loadAffectedChanges(source, changes, relation.type, [relation]);
    for (const change of affectedChanges) {
      const purgedAt = deletedTargets.get((change.record as TextConflict).recordId)?.purgedAt;
      if (purgedAt && !change.record.purgedAt) change.record = purgeRecord(change.record, purgedAt);
    }
  }
}

function getRelations(type: RecordType, onDelete: Relation['onDelete']): Relation[] {
  return RELATIONS.filter((relation) => relation.type === type && relation.onDelete === onDelete);
}

/**
 * Extends a write with its consequences: descendants follow their parents' deletion and purge, and optional references
 * to deleted records are cleared or, after an undelete, put back. No field timestamp changes, so the device and the
 * server derive the same result. Returns only the records that differ from their stored state.
 */
export async function deriveCascades(source: RecordSource, directChanges: RecordChange[]): Promise<RecordChange[]> {
  const changes = new ChangeSet();
  for (const change of directChanges) changes.setChange({ ...change });

  for (const type of RECORD_TYPES) {
    const relations = getRelations(type, 'cascade');
    const { affectedChanges, deletedTargets } = await loadAffectedChanges(source, changes, type, relations);
    for (const change of affectedChanges) change.record = deriveDeletion(change.record, relations, deletedTargets);
  }

  await purgeTextConflicts(source, changes);

  for (const relation of RECORD_TYPES.flatMap((type) => getRelations(type, 'clear'))) {
    const { affectedChanges, deletedTargets } = await loadAffectedChanges(source, changes, relation.type, [relation]);
    for (const change of affectedChanges) change.record = deriveReference(change.record, relation, deletedTargets);
  }

  return changes.getAllChanges().filter(({ previous, record }) => !isEqual(previous, record));
}

import { type AnyRecord, getUniquenessKey, type NewFields, type Reporter, SEED_KIND_IDS } from '@tracker/domain';
import sql from 'sql-template-tag';

import { getIssueKinds } from '../../settings/settings-queries.ts';
import type { RecordReader } from '../../store/record-reader.ts';
import type { RecordTransaction } from '../../store/record-transaction.ts';
import type { ImportedIssue, ImportedVersion } from './imported-issue.ts';
import { findSeedKindId } from './presets.ts';

type ReferencedType = 'versions' | 'reporters' | 'issue_kinds';

/** By type, the id of each record that an imported issue can name. */
export type ReferenceIds = Record<ReferencedType, Map<string, string>>;

export function getReporterKey({ name, email }: Pick<Reporter, 'name' | 'email'>): string {
  return getUniquenessKey(email || name);
}

export async function loadReferenceIds(reader: RecordReader, projectId: string | null): Promise<ReferenceIds> {
  const versions = await reader.findRecords('versions', sql`WHERE project_id = ${projectId}`);
  const reporters = await reader.findRecords('reporters');
  const kinds = await getIssueKinds(reader);
  return {
    versions: new Map(versions.map(({ id, label }) => [getUniquenessKey(label), id])),
    reporters: new Map(
      reporters.flatMap((reporter) => [
        [getUniquenessKey(reporter.name), reporter.id],
        [getReporterKey(reporter), reporter.id],
      ]),
    ),
    issue_kinds: new Map(kinds.map(({ id, name }) => [getUniquenessKey(name), id])),
  };
}

/** Matches a kind by the user's name for it, or else by a usual synonym. An issue without a kind is a task. */
export function findKindId(ids: ReferenceIds, kindName: string | null): string | undefined {
  const kindIds = [...ids.issue_kinds.values()];
  if (kindName === null) return kindIds.includes(SEED_KIND_IDS.task) ? SEED_KIND_IDS.task : kindIds[0];

  const seedKindId = findSeedKindId(kindName);
  return ids.issue_kinds.get(getUniquenessKey(kindName)) ?? kindIds.find((id) => id === seedKindId);
}

type ReferenceFields = Pick<NewFields<'issues'>, 'kindId' | 'versionId' | 'affectedVersionId' | 'reporterId'>;

/** Returns the issue's reference fields. Inserts the records that are missing, and adds them to `ids`. */
export function resolveReferences(
  transaction: RecordTransaction,
  ids: ReferenceIds,
  projectId: string,
  issue: ImportedIssue,
): { fields: ReferenceFields; insertedRecords: AnyRecord[] } {
  const insertedRecords: AnyRecord[] = [];

  function resolveId<Type extends ReferencedType>(type: Type, key: string, fields: NewFields<Type>): string {
    const existingId = ids[type].get(key);
    if (existingId) return existingId;
    const record: AnyRecord = transaction.insertRecord(type, fields);
    ids[type].set(key, record.id);
    insertedRecords.push(record);
    return record.id;
  }

  function resolveVersionId({ label, notes, targetDate, releasedAt }: ImportedVersion): string {
    const status = releasedAt ? 'released' : 'planned';
    return resolveId('versions', getUniquenessKey(label), { projectId, label, notes, targetDate, releasedAt, status });
  }

  const name = issue.kindName ?? 'Task';
  const fields = {
    kindId:
      findKindId(ids, issue.kindName) ??
      resolveId('issue_kinds', getUniquenessKey(name), { name, sortOrder: ids.issue_kinds.size }),
    versionId: issue.version && resolveVersionId(issue.version),
    affectedVersionId: issue.affectedVersion && resolveVersionId(issue.affectedVersion),
    reporterId: issue.reporter && resolveId('reporters', getReporterKey(issue.reporter), issue.reporter),
  };
  return { fields, insertedRecords };
}

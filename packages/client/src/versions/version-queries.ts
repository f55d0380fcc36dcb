import { sortVersions, type Stage, type StageCounts, type Version } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { buildIndexedView } from '../store/record-views.ts';

/** The `versions` view, for queries that need only ids, labels, statuses and target dates. */
export const INDEXED_VERSIONS = buildIndexedView('versions', 'versions_by_project');

export interface VersionSummary {
  version: Version;
  stageCounts: StageCounts;
}

/** Returns the counts by version id. A version without issues is absent. */
export async function countIssuesByStage(
  reader: RecordReader,
  versionIds: string[],
): Promise<Map<string, StageCounts>> {
  const rows = await reader.executeSql<{ versionId: string; stage: Stage; issueCount: number }>(sql`
    SELECT version_id AS versionId, stage, count(*) AS issueCount FROM issues
    WHERE version_id IN ${createSqlList(versionIds)} GROUP BY version_id, stage`);

  const counts = new Map<string, StageCounts>();
  for (const { versionId, stage, issueCount } of rows)
    counts.set(versionId, { ...counts.get(versionId), [stage]: issueCount });
  return counts;
}

/** A project's versions, highest first. */
export async function getVersions(reader: RecordReader, projectId: string | null): Promise<Version[]> {
  return sortVersions(await reader.findRecords('versions', sql`WHERE project_id = ${projectId}`)).reverse();
}

export function observeVersions(store: RecordStore, projectId: string | null): Observable<Version[]> {
  return store.observeQuery(['versions'], () => getVersions(store, projectId));
}

export function observeVersionSummaries(
  store: RecordStore,
  projectId: string,
  limit: number,
): Observable<VersionSummary[]> {
  return store.observeQuery(['versions', 'issues'], async () => {
    const versions = (await getVersions(store, projectId)).slice(0, limit);
    const versionIds = versions.map((version) => version.id);
    const stageCounts = await countIssuesByStage(store, versionIds);
    return versions.map((version) => ({ version, stageCounts: stageCounts.get(version.id) ?? {} }));
  });
}

export function observeVersionSummary(store: RecordStore, versionId: string): Observable<VersionSummary | null> {
  return store.observeQuery(['versions', 'issues'], async () => {
    const version = await store.findRecord('versions', versionId);
    const stageCounts = await countIssuesByStage(store, [versionId]);
    return version && { version, stageCounts: stageCounts.get(versionId) ?? {} };
  });
}

interface VersionChoice extends Pick<Version, 'id' | 'projectId' | 'label'> {
  projectName: string;
}

/** The versions of one project, or of every unarchived one when `projectId` is null. By project, highest first. */
export function observeVersionChoices(store: RecordStore, projectId: string | null): Observable<VersionChoice[]> {
  return store.observeQuery(['versions', 'projects'], async () => {
    const choices = await store.executeSql<VersionChoice>(sql`
      SELECT versions.id, project_id AS projectId, label, name AS projectName
      FROM projects CROSS JOIN ${INDEXED_VERSIONS} ON project_id = projects.id
      WHERE ${projectId === null ? sql`NOT archived` : sql`project_id = ${projectId}`}`);
    return sortVersions(choices)
      .reverse()
      .sort((left, right) => left.projectName.localeCompare(right.projectName));
  });
}

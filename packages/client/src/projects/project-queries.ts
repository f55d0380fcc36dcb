import { findCurrentVersion, findUpcomingVersion, type Project, type StageCounts, type Version } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordStore } from '../store/record-store.ts';
import { countIssuesByStage, INDEXED_VERSIONS } from '../versions/version-queries.ts';

export type ProjectSort = 'name' | 'updated';

export interface ProjectSummary {
  id: string;
  name: string;
  description: string;
  /** The latest change to the project, its versions or its issues. */
  lastUpdatedAt: string;
  openIssueCount: number;
  currentVersionLabel: string | null;
  upcomingVersion: { label: string; stageCounts: StageCounts } | null;
}

type ProjectRow = Omit<ProjectSummary, 'currentVersionLabel' | 'upcomingVersion'> & { versionsJson: string };
type VersionRow = Pick<Version, 'id' | 'label' | 'status'>;

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function compareNames(left: { name: string }, right: { name: string }): number {
  return nameCollator.compare(left.name, right.name);
}

/** Every project by name, archived ones included. */
export function observeProjects(store: RecordStore): Observable<Project[]> {
  return store.observeQuery(['projects'], async () => (await store.findRecords('projects')).sort(compareNames));
}

export function observeArchivedProjectCount(store: RecordStore): Observable<number> {
  return store.observeQuery(['projects'], () => store.countRecords('projects', sql`WHERE archived`));
}

async function getProjectSummaries(store: RecordStore, archived: boolean): Promise<ProjectSummary[]> {
  const projectRows = await store.executeSql<ProjectRow>(sql`
    SELECT id, name, substr(description, 1, 200) AS description,
      (SELECT count(*) FROM issues WHERE project_id = projects.id AND stage <> 'closed') AS openIssueCount,
      max(
        updated_at,
        (SELECT coalesce(max(updated_at), '') FROM issues WHERE project_id = projects.id),
        (SELECT coalesce(max(updated_at), '') FROM versions WHERE project_id = projects.id)
      ) AS lastUpdatedAt,
      (
        SELECT json_group_array(json_object('id', id, 'label', label, 'status', status))
        FROM ${INDEXED_VERSIONS} WHERE project_id = projects.id
      ) AS versionsJson
    FROM projects WHERE archived = ${Number(archived)} ORDER BY lastUpdatedAt DESC`);

  const projects = projectRows.map(({ versionsJson, ...row }) => {
    const versions: VersionRow[] = JSON.parse(versionsJson);
    return { row, current: findCurrentVersion(versions), upcoming: findUpcomingVersion(versions) };
  });
  const upcomingIds = projects.flatMap(({ upcoming }) => upcoming?.id ?? []);
  const stageCounts = await countIssuesByStage(store, upcomingIds);

  return projects.map(({ row, current, upcoming }) => ({
    ...row,
    currentVersionLabel: current?.label ?? null,
    upcomingVersion: upcoming && { label: upcoming.label, stageCounts: stageCounts.get(upcoming.id) ?? {} },
  }));
}

export function observeProjectSummaries(
  store: RecordStore,
  { archived, sort }: { archived: boolean; sort: ProjectSort },
): Observable<ProjectSummary[]> {
  return store.observeQuery(['projects', 'versions', 'issues'], async () => {
    const summaries = await getProjectSummaries(store, archived);
    return sort === 'name' ? summaries.sort(compareNames) : summaries;
  });
}

import type { Issue, IssueKind, Project, Reporter, Version } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

export interface IssueDetail {
  issue: Issue;
  project: Project | null;
  kind: IssueKind | null;
  version: Version | null;
  affectedVersion: Version | null;
  /** The issue that this one duplicates. */
  original: Issue | null;
  reporter: Reporter | null;
  stageEnteredAt: string;
}

async function getStageEnteredAt(reader: RecordReader, issue: Issue): Promise<string> {
  // A "renumbered" entry has the same stage in `from` and `to`.
  const [row] = await reader.executeSql<{ enteredAt: string | null }>(sql`
    SELECT max(at) AS enteredAt FROM stage_changes WHERE issue_id = ${issue.id} AND "to" = ${issue.stage} AND "from" IS NOT "to"`);
  return row?.enteredAt ?? issue.createdAt;
}

export function observeIssueDetail(store: RecordStore, issueId: string): Observable<IssueDetail | null> {
  return store.observeQuery(
    ['issues', 'projects', 'issue_kinds', 'versions', 'reporters', 'stage_changes'],
    async () => {
      const issue = await store.findRecord('issues', issueId);
      if (!issue) return null;
      // A merge of concurrent edits can leave the link on an issue with another resolution.
      const originalId = issue.resolution === 'duplicate' ? issue.duplicateOfIssueId : null;
      // Queued together, so that the other live queries of a write do not run between each two.
      const [project, kind, version, affectedVersion, original, reporter, stageEnteredAt] = await Promise.all([
        store.findRecord('projects', issue.projectId),
        store.findRecord('issue_kinds', issue.kindId),
        store.findRecord('versions', issue.versionId),
        store.findRecord('versions', issue.affectedVersionId),
        store.findRecord('issues', originalId),
        store.findRecord('reporters', issue.reporterId),
        getStageEnteredAt(store, issue),
      ]);
      return { issue, project, kind, version, affectedVersion, original, reporter, stageEnteredAt };
    },
  );
}

export async function findIssueId(reader: RecordReader, projectId: string, number: number): Promise<string | null> {
  const [issue] = await reader.executeSql<{ id: string }>(
    sql`SELECT id FROM issues WHERE project_id = ${projectId} AND number = ${number}`,
  );
  return issue?.id ?? null;
}

export type LinkedIssue = Pick<Issue, 'id' | 'number' | 'title'>;

/** The issues of the project that were closed as duplicates of `issueId`. */
export function observeDuplicates(
  store: RecordStore,
  projectId: string,
  issueId: string,
  limit: number,
): Observable<LinkedIssue[]> {
  return store.observeQuery(['issues'], () =>
    store.executeSql<LinkedIssue>(sql`
      SELECT id, number, title FROM issues
      WHERE project_id = ${projectId} AND stage = 'closed' AND duplicate_of_issue_id = ${issueId}
        AND resolution = 'duplicate'
      ORDER BY id LIMIT ${limit}`),
  );
}

import {
  type ChangelogEntry,
  formatChangelog,
  formatReleaseNotes,
  type IssueKind,
  type ReleaseNotesIssue,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import { getIssueKinds } from '../settings/settings-queries.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import { getVersions } from './version-queries.ts';

/** The arguments of `formatReleaseNotes` for one version. */
export interface ReleaseNotesSource {
  issues: ReleaseNotesIssue[];
  issueKinds: IssueKind[];
}

function getFixedIssues(reader: RecordReader, versionId: string): Promise<ReleaseNotesIssue[]> {
  return reader.executeSql(sql`
    SELECT number, title, kind_id AS kindId, resolution FROM issues
    WHERE version_id = ${versionId} AND stage = 'closed' AND resolution = 'fixed'`);
}

export function observeReleaseNotesSource(store: RecordStore, versionId: string): Observable<ReleaseNotesSource> {
  return store.observeQuery(['issues', 'issue_kinds'], async () => ({
    issues: await getFixedIssues(store, versionId),
    issueKinds: await getIssueKinds(store),
  }));
}

async function getChangelog(reader: RecordReader, projectId: string, limit = Infinity): Promise<ChangelogEntry[]> {
  const issueKinds = await getIssueKinds(reader);
  const versions = (await getVersions(reader, projectId)).filter((version) => version.status === 'released');
  return Promise.all(
    versions.slice(0, limit).map(async ({ id, label, releasedAt, notes }) => ({
      id,
      label,
      releasedAt,
      notes: notes.trim() === '' ? formatReleaseNotes(await getFixedIssues(reader, id), issueKinds) : notes,
    })),
  );
}

/** The released versions, highest first. One without notes gets drafted notes, which are not stored. */
export function observeChangelog(store: RecordStore, projectId: string, limit: number): Observable<ChangelogEntry[]> {
  return store.observeQuery(['versions', 'issues', 'issue_kinds'], () => getChangelog(store, projectId, limit));
}

export async function getChangelogMarkdown(reader: RecordReader, projectId: string): Promise<string> {
  const project = await reader.getRecord('projects', projectId);
  return formatChangelog(project.name, await getChangelog(reader, projectId));
}

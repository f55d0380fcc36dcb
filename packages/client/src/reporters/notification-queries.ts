import { formatReleaseEmail, getReleaseTimestamp, type Issue, type Version } from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql from 'sql-template-tag';

import { compareNames } from '../projects/project-queries.ts';
import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';
import type { ReporterContact } from './reporter-queries.ts';

interface ReportedIssue extends Pick<Issue, 'id' | 'number' | 'title'> {
  reporterId: string;
}

/** One reporter, with the message that covers all of `issues`. */
export interface ReporterNotification {
  reporter: ReporterContact;
  issues: ReportedIssue[];
  subject: string;
  body: string;
}

function findUnnotifiedIssues(reader: RecordReader, version: Version): Promise<ReportedIssue[]> {
  // Recursive, because the original of a duplicate can later be closed as a duplicate itself. `+` drops the column's TEXT
  // affinity, with which SQLite would not use the index on the expression `duplicate_of_issue_id`.
  return reader.executeSql(sql`
    WITH RECURSIVE fixes (fixed_id) AS (
      SELECT id FROM issues WHERE version_id = ${version.id} AND stage = 'closed' AND resolution = 'fixed'
      UNION
      SELECT id FROM fixes CROSS JOIN issues ON duplicate_of_issue_id = +fixed_id WHERE resolution = 'duplicate'
    )
    SELECT id, number, title, reporter_id AS reporterId FROM fixes CROSS JOIN issues ON id = fixed_id
    WHERE project_id = ${version.projectId} AND EXISTS (SELECT 1 FROM reporters WHERE id = issues.reporter_id)
      AND NOT EXISTS (
        SELECT 1 FROM email_logs
        WHERE issue_id = issues.id AND reporter_id = issues.reporter_id AND sent_at >= ${getReleaseTimestamp(version)}
      )
    ORDER BY number`);
}

/**
 * Returns, by name, the reporters of a released version's fixed issues and of their duplicates. An issue drops out
 * once its reporter has been e-mailed about it since the release.
 */
export async function getReportersToNotify(reader: RecordReader, versionId: string): Promise<ReporterNotification[]> {
  const version = await reader.findRecord('versions', versionId);
  const project = await reader.findRecord('projects', version?.projectId ?? null);
  if (version?.status !== 'released' || !project) return [];

  const allIssues = await findUnnotifiedIssues(reader, version);
  const reporters = await reader.findRecordsByIds(
    'reporters',
    allIssues.map((issue) => issue.reporterId),
  );
  return reporters.sort(compareNames).map(({ id, name, email }) => {
    const issues = allIssues.filter((issue) => issue.reporterId === id);
    return {
      reporter: { id, name, email },
      issues,
      ...formatReleaseEmail({ projectName: project.name, versionLabel: version.label, reporterName: name, issues }),
    };
  });
}

export function observeReportersToNotify(store: RecordStore, versionId: string): Observable<ReporterNotification[]> {
  return store.observeQuery(['versions', 'projects', 'issues', 'reporters', 'email_logs'], () =>
    getReportersToNotify(store, versionId),
  );
}

import { addCalendarDays, type Issue, parseCalendarDate, type Version } from '@tracker/domain';
import sql, { empty } from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { JournalLinks } from './journal-queries.ts';

const MAX_DAY_ISSUE_COUNT = 20;

export interface VersionFacts {
  version: Version;
  issueCount: number;
  fixedCount: number;
  buildCount: number;
}

export async function findVersionFacts(reader: RecordReader, versionId: string | null): Promise<VersionFacts | null> {
  const version = await reader.findRecord('versions', versionId);
  if (!version) return null;
  return {
    version,
    issueCount: await reader.countRecords('issues', sql`WHERE version_id = ${versionId}`),
    fixedCount: await reader.countRecords('issues', sql`WHERE version_id = ${versionId} AND resolution = 'fixed'`),
    buildCount: await reader.countRecords('builds', sql`WHERE version_id = ${versionId}`),
  };
}

export interface IssueFacts {
  issue: Issue;
  /** Null while the issue is open, and when no StageChange records its closing. */
  closedAt: string | null;
  reopenCount: number;
  version: Version | null;
  affectedVersion: Version | null;
}

export async function findIssueFacts(reader: RecordReader, issueId: string | null): Promise<IssueFacts | null> {
  const issue = await reader.findRecord('issues', issueId);
  if (!issue) return null;

  const moves = await reader.findRecords(
    'stage_changes',
    sql`WHERE issue_id = ${issueId} AND "from" IS NOT "to" ORDER BY at DESC`,
  );
  const closing = issue.stage === 'closed' ? moves.find((move) => move.to === 'closed') : undefined;
  return {
    issue,
    closedAt: closing?.at ?? null,
    reopenCount: moves.filter((move) => move.from === 'closed').length,
    version: await reader.findRecord('versions', issue.versionId),
    affectedVersion: await reader.findRecord('versions', issue.affectedVersionId),
  };
}

/** The issues within `links` that changed stage on a local date, in the order of their first move. */
export function getIssuesMovedOn(
  reader: RecordReader,
  calendarDate: string,
  { projectId, versionId, issueId }: JournalLinks,
): Promise<Issue[]> {
  const startTimestamp = parseCalendarDate(calendarDate).toISOString();
  const endTimestamp = parseCalendarDate(addCalendarDays(calendarDate, 1)).toISOString();
  // A stage change updates its issue, so the index on `updated_at` narrows the search.
  return reader.selectRecords(sql`
    SELECT issues.document FROM issues CROSS JOIN stage_changes ON issue_id = issues.id
    WHERE issues.updated_at >= ${startTimestamp} AND at >= ${startTimestamp} AND at < ${endTimestamp}
      AND "from" IS NOT "to"
      ${projectId ? sql`AND project_id = ${projectId}` : empty}
      ${versionId ? sql`AND version_id = ${versionId}` : empty}
      ${issueId ? sql`AND issues.id = ${issueId}` : empty}
    GROUP BY issue_id ORDER BY min(at) LIMIT ${MAX_DAY_ISSUE_COUNT}`);
}

import {
  type BurnUpPoint,
  computeBurnUp,
  computeReleaseTimeline,
  computeWeeklyActivity,
  getPeriodStartDate,
  type IssueHistory,
  parseCalendarDate,
  type Release,
  type Stage,
  STAGES,
  type TimelineRelease,
  type WeeklyActivity,
} from '@tracker/domain';
import type { Observable } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';

import type { RecordReader } from '../store/record-reader.ts';
import type { RecordStore } from '../store/record-store.ts';

async function findIssueHistories(reader: RecordReader, condition: Sql): Promise<IssueHistory[]> {
  const rows = await reader.executeSql<Omit<IssueHistory, 'stageChanges'> & { stageChanges: string }>(sql`
    SELECT created_at AS createdAt, updated_at AS updatedAt, stage, (
      SELECT json_group_array(json_object('from', "from", 'to', "to", 'at', at) ORDER BY at, row_id)
      FROM stage_changes WHERE issue_id = issues.id AND 'closed' IN ("from", "to")
    ) AS stageChanges
    FROM issues WHERE ${condition}`);
  return rows.map((row) => ({ ...row, stageChanges: JSON.parse(row.stageChanges) }));
}

/** Of the issues that are in the version now. Empty for a version without issues. */
export function observeBurnUp(store: RecordStore, versionId: string): Observable<BurnUpPoint[]> {
  return store.observeQuery(['issues', 'stage_changes'], async () =>
    computeBurnUp(await findIssueHistories(store, sql`version_id = ${versionId}`)),
  );
}

/** The last `weekCount` weeks, which end with the current one. */
export function observeWeeklyActivity(
  store: RecordStore,
  projectId: string,
  weekCount: number,
): Observable<WeeklyActivity[]> {
  return store.observeQuery(['issues', 'stage_changes'], async () => {
    const startDate = getPeriodStartDate(store.clock.getTime(), weekCount);
    // A stage change updates its issue, so an issue that was last updated earlier has no event in the period.
    const condition = sql`project_id = ${projectId} AND updated_at >= ${parseCalendarDate(startDate).toISOString()}`;
    return computeWeeklyActivity(await findIssueHistories(store, condition), startDate, weekCount);
  });
}

export interface StageDuration {
  stage: Stage;
  medianMs: number;
}

function getMedian(sortedValues: number[]): number {
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? 0) + (sortedValues[Math.ceil(middleIndex)] ?? 0)) / 2;
}

/**
 * The median elapsed time from entering an open stage to leaving it, over the project's `issueLimit` last updated
 * issues. A stage that none of them has left is absent.
 */
export function observeStageDurations(
  store: RecordStore,
  projectId: string,
  issueLimit: number,
): Observable<StageDuration[]> {
  // `moves` omits renumberings. The last SELECT omits an imported move, whose `from` is null, and the second of two moves
  // that devices made concurrently from one stage.
  const query = sql`
    WITH sampled_issues AS MATERIALIZED (
      SELECT id, created_at FROM issues WHERE project_id = ${projectId} ORDER BY updated_at DESC LIMIT ${issueLimit}
    ), moves AS (
      SELECT "from", lag("to", 1, 'reported') OVER history AS previous_stage,
        CAST(round(1000 * (unixepoch(at, 'subsec') - unixepoch(lag(at, 1, sampled_issues.created_at) OVER history, 'subsec')))
          AS INTEGER) AS duration_ms
      FROM sampled_issues CROSS JOIN stage_changes ON issue_id = sampled_issues.id
      WHERE "from" IS NOT "to" WINDOW history AS (PARTITION BY issue_id ORDER BY at, row_id)
    )
    SELECT "from" AS stage, json_group_array(max(duration_ms, 0) ORDER BY duration_ms) AS durationsJson
    FROM moves WHERE "from" = previous_stage AND "from" <> 'closed' GROUP BY "from"`;

  return store.observeQuery(['issues', 'stage_changes'], async () => {
    const rows = await store.executeSql<{ stage: Stage; durationsJson: string }>(query);
    return rows
      .map(({ stage, durationsJson }) => ({ stage, medianMs: Math.round(getMedian(JSON.parse(durationsJson))) }))
      .sort((left, right) => STAGES.indexOf(left.stage) - STAGES.indexOf(right.stage));
  });
}

/** Newest first. */
export function observeReleaseTimeline(store: RecordStore, projectId: string): Observable<TimelineRelease[]> {
  const query = sql`
    SELECT label, released_at AS releasedAt FROM versions
    WHERE project_id = ${projectId} AND status = 'released' AND released_at IS NOT NULL`;
  return store.observeQuery(['versions'], async () => computeReleaseTimeline(await store.executeSql<Release>(query)));
}

import { getUniquenessKey } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordCounts } from '../../store/record-commands.ts';
import type { RecordStore } from '../../store/record-store.ts';
import { createProgressReporter, type TaskOptions } from '../task-progress.ts';
import { findKindId, getReporterKey, loadReferenceIds } from './import-references.ts';
import type { ImportedIssue } from './imported-issue.ts';

/** Marks the `importKey` of an issue that an undo deleted, as opposed to one that the user deleted. */
export const UNDONE_IMPORT_KEY_PREFIX = 'undone:';

export interface PlannedIssue {
  issue: ImportedIssue;
  number: number;
  /** The issue of an undone import that this one revives. */
  undoneIssueId: string | undefined;
}

export interface ImportPlan {
  plannedIssues: PlannedIssue[];
  /** The file's issues that the project already has, or had until the user deleted them. */
  existingIssues: ImportedIssue[];
  renumberedCount: number;
  /** The records that the import creates. */
  recordCounts: RecordCounts;
}

interface StoredIssue {
  id: string;
  number: number;
  createdAt: string;
  importKey: string | null;
  deleted: number;
}

/** An issue keeps its number when that is free. The others follow the highest number in use. */
function assignNumbers(issues: ImportedIssue[], storedIssues: StoredIssue[]): PlannedIssue[] {
  const storedIssuesByKey = new Map(storedIssues.map((stored) => [stored.importKey, stored]));
  const usedNumbers = new Set(storedIssues.map((stored) => stored.number));

  const partialPlans = issues.map((issue) => {
    const undoneIssue = storedIssuesByKey.get(UNDONE_IMPORT_KEY_PREFIX + issue.importKey);
    const isNumberFree = issue.number !== null && !usedNumbers.has(issue.number);
    const number = undoneIssue?.number ?? (isNumberFree ? issue.number : null);
    if (number !== null) usedNumbers.add(number);
    return { issue, number, undoneIssueId: undoneIssue?.id };
  });

  let maxNumber = [...usedNumbers].reduce((max, number) => Math.max(max, number), 0);
  return partialPlans.map((plan) => ({ ...plan, number: plan.number ?? ++maxNumber }));
}

async function countNewRecords(
  store: RecordStore,
  projectId: string | null,
  issues: ImportedIssue[],
  options: TaskOptions,
): Promise<RecordCounts> {
  const reportProgress = createProgressReporter({ signal: options.signal });
  const ids = await loadReferenceIds(store, projectId);
  const newKeys = { versions: new Set<string>(), reporters: new Set<string>(), kinds: new Set<string>() };

  for (const [index, { version, affectedVersion, reporter, kindName }] of issues.entries()) {
    const versionKeys = [version, affectedVersion].flatMap((entry) => (entry ? getUniquenessKey(entry.label) : []));
    for (const key of versionKeys) if (!ids.versions.has(key)) newKeys.versions.add(key);
    if (reporter && !ids.reporters.has(getReporterKey(reporter))) newKeys.reporters.add(getReporterKey(reporter));
    if (kindName && !findKindId(ids, kindName)) newKeys.kinds.add(getUniquenessKey(kindName));
    await reportProgress(index / issues.length);
  }

  const counts: RecordCounts = {
    issues: issues.length,
    issue_notes: issues.reduce((sum, issue) => sum + issue.notes.length, 0),
    attachments: issues.reduce((sum, issue) => sum + issue.textFiles.length, 0),
    versions: newKeys.versions.size,
    reporters: newKeys.reporters.size,
    issue_kinds: newKeys.kinds.size,
  };
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
}

/** Works out what importing `issues` would do, without writing. `projectId` is null for a new project. */
export async function planIssueImport(
  store: RecordStore,
  projectId: string | null,
  issues: ImportedIssue[],
  options: TaskOptions = {},
): Promise<ImportPlan> {
  // A purged issue cannot be revived, so only its number counts.
  const storedIssues = await store.executeSql<StoredIssue>(sql`
    SELECT id, number, deleted, document ->> '$.record.createdAt' AS createdAt,
      iif(document ->> '$.record.purgedAt' IS NULL, document ->> '$.record.importKey', NULL) AS importKey
    FROM records WHERE type = 'issues' AND project_id = ${projectId}`);
  const storedKeys = new Set(storedIssues.map((stored) => stored.importKey));
  const creationTimes = new Map(
    storedIssues.filter((stored) => !stored.deleted).map((stored) => [stored.number, stored.createdAt]),
  );

  // The project's own export has no import keys, but the same numbers and creation times.
  function isStored({ importKey, number, createdAt }: ImportedIssue): boolean {
    return storedKeys.has(importKey) || (number !== null && creationTimes.get(number) === createdAt);
  }

  const newIssues = issues.filter((issue) => !isStored(issue));
  const recordCounts = await countNewRecords(store, projectId, newIssues, options);
  const plannedIssues = assignNumbers(newIssues, storedIssues);

  return {
    plannedIssues,
    existingIssues: issues.filter(isStored),
    renumberedCount: plannedIssues.filter(({ issue, number }) => issue.number !== null && issue.number !== number)
      .length,
    recordCounts,
  };
}

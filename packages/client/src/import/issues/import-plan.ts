import { getUniquenessKey } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { RecordCounts } from '../../store/record-commands.ts';
import type { RecordStore } from '../../store/record-store.ts';
import type { TaskOptions } from '../task-progress.ts';
import { runSteps, type TaskSteps } from '../task-steps.ts';
import { findKindId, getReporterKey, loadReferenceIds, type ReferenceIds } from './import-references.ts';
import type { ImportedIssue } from './imported-issue.ts';

/** Marks the `importKey` of an issue that an undo deleted, as opposed to one that the user deleted. */
export const UNDONE_IMPORT_KEY_PREFIX = 'undone:';
const UNDONE_IMPORT_KEY_PATTERN = new RegExp(`^${UNDONE_IMPORT_KEY_PREFIX}`);

const UNASSIGNED_NUMBER = 0;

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
  title: string;
  createdAt: string;
  importKey: string | null;
  deleted: number;
}

/**
 * Recognizes a row of the project's own export that lacks its URL, by its number and creation time. The creation time of
 * an imported issue may be just a day, which another spreadsheet can share, so there the title must be equal too.
 */
function isExportOf(issue: ImportedIssue, stored: StoredIssue | undefined): boolean {
  return stored?.createdAt === issue.createdAt && (stored.importKey === null || stored.title === issue.title);
}

function* partitionIssues(
  issues: ImportedIssue[],
  storedIssues: StoredIssue[],
): TaskSteps<{ newIssues: ImportedIssue[]; existingIssues: ImportedIssue[] }> {
  const storedKeys = new Set<string>();
  const liveIds = new Set<string | null>();
  const liveIssuesByNumber = new Map<number | null, StoredIssue>();
  for (const stored of storedIssues) {
    // An issue that was restored after an undo still has the prefix, and must not be overwritten.
    const { importKey, deleted } = stored;
    if (importKey) storedKeys.add(deleted ? importKey : importKey.replace(UNDONE_IMPORT_KEY_PATTERN, ''));
    if (!deleted) {
      liveIds.add(stored.id);
      liveIssuesByNumber.set(stored.number, stored);
    }
    yield 0;
  }

  const newIssues: ImportedIssue[] = [];
  const existingIssues: ImportedIssue[] = [];
  for (const issue of issues) {
    const isStored =
      storedKeys.has(issue.importKey) ||
      liveIds.has(issue.exportedIssueId) ||
      isExportOf(issue, liveIssuesByNumber.get(issue.number));
    if (isStored) existingIssues.push(issue);
    else newIssues.push(issue);
    yield 0;
  }
  return { newIssues, existingIssues };
}

/** An issue keeps its number when that is free. The others follow the highest number in use. */
function* assignNumbers(issues: ImportedIssue[], storedIssues: StoredIssue[]): TaskSteps<PlannedIssue[]> {
  const deletedIssuesByKey = new Map(
    storedIssues.filter((stored) => stored.deleted).map((stored) => [stored.importKey, stored]),
  );
  const usedNumbers = new Set(storedIssues.map((stored) => stored.number));
  const plannedIssues: PlannedIssue[] = [];

  for (const issue of issues) {
    const undoneIssue = deletedIssuesByKey.get(UNDONE_IMPORT_KEY_PREFIX + issue.importKey);
    const freeNumber = issue.number === null || usedNumbers.has(issue.number) ? UNASSIGNED_NUMBER : issue.number;
    const number = undoneIssue?.number ?? freeNumber;
    usedNumbers.add(number);
    plannedIssues.push({ issue, number, undoneIssueId: undoneIssue?.id });
    yield 0;
  }

  let maxNumber = [...usedNumbers].reduce((max, number) => Math.max(max, number), 0);
  for (const plannedIssue of plannedIssues)
    if (plannedIssue.number === UNASSIGNED_NUMBER) plannedIssue.number = ++maxNumber;
  return plannedIssues;
}

function* countNewRecords(issues: ImportedIssue[], ids: ReferenceIds): TaskSteps<RecordCounts> {
  const newKeys = { versions: new Set<string>(), reporters: new Set<string>(), kinds: new Set<string>() };

  for (const { version, affectedVersion, reporter, kindName } of issues) {
    const versionKeys = [version, affectedVersion].flatMap((entry) => (entry ? getUniquenessKey(entry.label) : []));
    for (const key of versionKeys) if (!ids.versions.has(key)) newKeys.versions.add(key);
    if (reporter && !ids.reporters.has(getReporterKey(reporter))) newKeys.reporters.add(getReporterKey(reporter));
    if (kindName && !findKindId(ids, kindName)) newKeys.kinds.add(getUniquenessKey(kindName));
    yield 0;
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
    SELECT id, number, deleted, document ->> '$.record.title' AS title, document ->> '$.record.createdAt' AS createdAt,
      iif(document ->> '$.record.purgedAt' IS NULL, document ->> '$.record.importKey', NULL) AS importKey
    FROM records WHERE type = 'issues' AND project_id = ${projectId}`);
  const referenceIds = await loadReferenceIds(store, projectId);

  // Planning is short beside writing, so its steps report no progress.
  const { newIssues, existingIssues } = await runSteps(partitionIssues(issues, storedIssues), options);
  const recordCounts = await runSteps(countNewRecords(newIssues, referenceIds), options);
  const plannedIssues = await runSteps(assignNumbers(newIssues, storedIssues), options);

  return {
    plannedIssues,
    existingIssues,
    renumberedCount: plannedIssues.filter(({ issue, number }) => issue.number !== null && issue.number !== number)
      .length,
    recordCounts,
  };
}

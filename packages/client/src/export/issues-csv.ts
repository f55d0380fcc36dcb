import { formatIssueLink, type Issue, type IssueNote, type RecordOf, type RecordType } from '@tracker/domain';
import Papa from 'papaparse';
import sql from 'sql-template-tag';

import type { FileStore } from '../attachments/index.ts';
import { createProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import { createSqlList } from '../sqlite/sqlite-connection.ts';
import type { RecordStore } from '../store/record-store.ts';
import { writeExportFile } from './export-file.ts';
import { readRecordPages } from './record-pages.ts';

const HEADERS = [
  'Number',
  'Title',
  'Kind',
  'Priority',
  'Stage',
  'Resolution',
  'Version',
  'Found in',
  'Labels',
  'Reporter',
  'Reporter e-mail',
  'Created',
  'Updated',
  'Closed at',
  'URL',
  'Description',
];

// Excel needs a BOM to read UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Includes cells whose own apostrophe looks like the guard, so that removing one apostrophe always restores the text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

function encodeRows(rows: unknown[][]): Uint8Array {
  // Every cell is quoted, so that a spreadsheet that splits on semicolons cannot start a formula inside one.
  return new TextEncoder().encode(`${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`);
}

async function getRecordsById<Type extends RecordType>(
  store: RecordStore,
  type: Type,
): Promise<Map<string | null, RecordOf<Type>>> {
  return new Map((await store.findRecords(type)).map((record) => [record.id, record]));
}

async function getMaxNoteCount(store: RecordStore, projectId: string): Promise<number> {
  const [row] = await store.executeSql<{ noteCount: number | null }>(sql`
    SELECT max((SELECT count(*) FROM issue_notes WHERE issue_id = issues.id)) AS noteCount FROM issues WHERE project_id = ${projectId}`);
  return row?.noteCount ?? 0;
}

async function getIssueHistory(
  store: RecordStore,
  issues: Issue[],
): Promise<{ notes: IssueNote[]; closingTimes: Map<string, string> }> {
  const issueIds = createSqlList(issues.map((issue) => issue.id));
  const closings = await store.executeSql<{ issueId: string; at: string }>(sql`
    SELECT issue_id AS issueId, max(at) AS at FROM stage_changes WHERE issue_id IN ${issueIds} AND "to" = 'closed' AND "from" IS NOT 'closed' GROUP BY issue_id`);
  return {
    notes: await store.findRecords(
      'issue_notes',
      sql`WHERE issue_id IN ${issueIds} ORDER BY issue_id, created_at, row_id`,
    ),
    closingTimes: new Map(closings.map(({ issueId, at }) => [issueId, at])),
  };
}

async function* generateCsv(store: RecordStore, projectId: string, options: TaskOptions): AsyncGenerator<Uint8Array> {
  const kinds = await getRecordsById(store, 'issue_kinds');
  const versions = await getRecordsById(store, 'versions');
  const reporters = await getRecordsById(store, 'reporters');
  const noteHeaders = Array.from({ length: await getMaxNoteCount(store, projectId) }, () => 'Note');
  yield new TextEncoder().encode(BYTE_ORDER_MARK);
  yield encodeRows([[...HEADERS, ...noteHeaders]]);

  const rowIdQuery = sql`SELECT row_id FROM issues WHERE project_id = ${projectId} ORDER BY number`;
  for await (const issues of readRecordPages<Issue>(store, rowIdQuery, createProgressReporter(options))) {
    const { notes, closingTimes } = await getIssueHistory(store, issues);
    const rows = issues.map((issue) => {
      const noteCells = notes
        .filter((note) => note.issueId === issue.id)
        .map((note) => `${note.createdAt}\n${note.body}`);
      return [
        issue.number,
        issue.title,
        kinds.get(issue.kindId)?.name,
        issue.priority,
        issue.stage,
        issue.resolution,
        versions.get(issue.versionId)?.label,
        versions.get(issue.affectedVersionId)?.label,
        issue.labels.join(', '),
        reporters.get(issue.reporterId)?.name,
        reporters.get(issue.reporterId)?.email,
        issue.createdAt,
        issue.updatedAt,
        issue.stage === 'closed' ? closingTimes.get(issue.id) : null,
        formatIssueLink(issue.id),
        issue.description,
        ...noteHeaders.map((_, index) => noteCells[index]),
      ];
    });
    yield encodeRows(rows);
  }
}

/** Writes a project's issues as a CSV file that the importer reads back. Returns its URI. */
export function exportIssuesCsv(
  store: RecordStore,
  fileStore: FileStore,
  projectId: string,
  options: TaskOptions = {},
): Promise<string> {
  return writeExportFile(
    store,
    fileStore,
    { baseName: 'issues', extension: 'csv', sourceId: projectId },
    generateCsv(store, projectId, options),
  );
}

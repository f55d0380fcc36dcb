import { ImportError } from '../import-error.ts';
import { readText } from '../read-text.ts';
import type { TaskOptions } from '../task-progress.ts';
import { runSteps, runStepsSync, type TaskSteps } from '../task-steps.ts';
import { readGithubIssue, readGithubItems } from './github-issues.ts';
import {
  convertSourceIssue,
  hasSourceIdentity,
  type ImportedIssue,
  type SkippedRow,
  type SourceIssue,
} from './imported-issue.ts';
import { readTable, type Table } from './read-table.ts';
import { createRowReader } from './table-issues.ts';
import { getAutomaticMapping, type TableMapping } from './table-mapping.ts';

/** `gh issue list` gives only 30 open issues unless told otherwise. */
export const GITHUB_EXPORT_COMMAND =
  'gh issue list --state all --limit 50000 --json number,title,body,state,stateReason,labels,milestone,author,comments,createdAt,updatedAt,closedAt,url > issues.json';

export type IssueFile =
  { format: 'github'; items: unknown[] } | { format: 'table'; table: Table; mapping: TableMapping };

export interface ParsedIssues {
  issues: ImportedIssue[];
  skippedRows: SkippedRow[];
}

function* readStructure(bytes: Uint8Array, fileName: string): TaskSteps<IssueFile> {
  if (/\.(xlsx?|ods|numbers|zip|pdf|xml|html?)$/i.test(fileName)) {
    throw new ImportError({ code: 'format_unsupported' }, `${fileName} is not a CSV, TSV or JSON file`);
  }
  const text = readText(bytes);
  yield 0;
  if (/\.json$/i.test(fileName) || /^\s*(\{\s*"|\[\s*[[\]{])/.test(text))
    return { format: 'github', items: readGithubItems(text) };

  const table = yield* readTable(text);
  return { format: 'table', table, mapping: getAutomaticMapping(table) };
}

function* readSourceRows(file: IssueFile): Generator<[rowNumber: number, SourceIssue | SkippedRow]> {
  if (file.format === 'github') {
    for (const [index, item] of file.items.entries()) yield [index + 1, readGithubIssue(item, index + 1)];
  } else {
    const readRow = createRowReader(file.table, file.mapping);
    for (const row of file.table.rows) yield [row.rowNumber, readRow(row)];
  }
}

function* convertRows(file: IssueFile): TaskSteps<ParsedIssues> {
  const occurrenceCounts = new Map<string, number>();
  const versionNamesByLabel = new Map<string, string>();

  function convertRow(rowNumber: number, source: SourceIssue): ImportedIssue | SkippedRow {
    if (source.title === '') return { rowNumber, reason: 'title_missing', value: '' };

    const issue = convertSourceIssue(source, versionNamesByLabel);
    const occurrence = (occurrenceCounts.get(issue.importKey) ?? 0) + 1;
    occurrenceCounts.set(issue.importKey, occurrence);
    if (occurrence === 1) return issue;
    // Equal rows without a key may be separate issues.
    return hasSourceIdentity(source)
      ? { rowNumber, reason: 'duplicate_row', value: issue.title }
      : { ...issue, importKey: `${issue.importKey} ${occurrence}` };
  }

  const rowCount = file.format === 'github' ? file.items.length : file.table.rows.length;
  const issues: ImportedIssue[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const [rowNumber, source] of readSourceRows(file)) {
    const row = 'reason' in source ? source : convertRow(rowNumber, source);
    if ('reason' in row) skippedRows.push(row);
    else issues.push(row);
    yield (issues.length + skippedRows.length) / rowCount;
  }
  return { issues, skippedRows };
}

/** Reads the file's structure. A table comes with its automatic mapping, which the caller may change. */
export function readIssueFile(bytes: Uint8Array, fileName: string, options: TaskOptions = {}): Promise<IssueFile> {
  return runSteps(readStructure(bytes, fileName), options);
}

/** Converts the rows under the file's current mapping. */
export function convertIssueFile(file: IssueFile, options: TaskOptions = {}): Promise<ParsedIssues> {
  return runSteps(convertRows(file), options);
}

/** Reads and converts a file synchronously, under the automatic mapping. Throws `ImportError`. */
export function parseIssueFile(bytes: Uint8Array, fileName: string): ParsedIssues {
  const file = runStepsSync(readStructure(bytes, fileName));
  return runStepsSync(convertRows(file));
}

import type { StageTransition } from '@tracker/domain';

import { ImportError } from '../import-error.ts';
import { type DateOrder, getDateOrderEvidence } from './parse-date.ts';
import { findStatus, GENERIC_PRESET, getMatchKey, ISSUE_COLUMNS, type IssueColumn, PRESETS } from './presets.ts';
import type { Table, TableRow } from './read-table.ts';

export const DATE_COLUMNS = ['createdAt', 'updatedAt', 'closedAt'] as const;

/** Several differently named columns may feed these. */
const COMBINED_COLUMNS: IssueColumn[] = ['labels', 'comment', 'closedAt'];

export interface TableMapping {
  productName: string | null;
  /** By position, what each column holds. Null leaves the column out. */
  columns: (IssueColumn | null)[];
  /** The user's choice for a status value, which replaces the automatic one. */
  statuses: ReadonlyMap<string, StageTransition>;
  /** Null derives the order from the file's dates. */
  dateOrder: DateOrder | null;
}

export function getAutomaticMapping({ headers }: Table): TableMapping {
  const headerKeys = headers.map(getMatchKey);
  const preset =
    PRESETS.find(({ identifyingHeaders }) =>
      identifyingHeaders.every((name) => headerKeys.includes(getMatchKey(name))),
    ) ?? GENERIC_PRESET;

  const columnsByKey = new Map<string, IssueColumn>();
  for (const column of ISSUE_COLUMNS) {
    const names = [...(preset.columns[column] ?? []), ...(GENERIC_PRESET.columns[column] ?? [])];
    const keys = names.map(getMatchKey).filter((key) => headerKeys.includes(key) && !columnsByKey.has(key));
    for (const key of COMBINED_COLUMNS.includes(column) ? keys : keys.slice(0, 1)) columnsByKey.set(key, column);
  }
  return {
    productName: preset.productName,
    columns: headerKeys.map((key) => columnsByKey.get(key) ?? null),
    statuses: new Map(),
    dateOrder: null,
  };
}

/** Returns the headers of the columns that `mapping` leaves out. */
export function getUnmappedHeaders({ headers }: Table, { columns }: TableMapping): string[] {
  return [...new Set(headers.filter((header, index) => header !== '' && !columns[index]))];
}

/** The non-empty cells of one row by column. Jira repeats a column for each label and comment. */
export type RowValues = Partial<Record<IssueColumn, string[]>>;

export function getRowValues({ cells }: TableRow, { columns }: TableMapping): RowValues {
  const values: RowValues = {};
  cells.forEach((cell, index) => {
    const column = columns[index];
    if (column && cell.trim() !== '') (values[column] ??= []).push(column === 'description' ? cell : cell.trim());
  });
  return values;
}

/** An unknown status follows Jira's status category, or else whether the row has a closing date. */
export function getAutomaticStatus({
  status = [],
  statusCategory = [],
  resolution = [],
  closedAt,
}: RowValues): StageTransition {
  const knownStatus = [...status, ...statusCategory, ...resolution].map(findStatus).find(Boolean);
  return knownStatus ?? (closedAt ? { stage: 'closed', resolution: 'fixed' } : { stage: 'reported', resolution: null });
}

/** Returns what each distinct status value of the file becomes. */
export function getStatusMappings(table: Table, mapping: TableMapping): Map<string, StageTransition> {
  const statusIndex = mapping.columns.indexOf('status');
  const statuses = new Map<string, StageTransition>();
  for (const row of table.rows) {
    const status = row.cells[statusIndex]?.trim();
    if (status && !statuses.has(status))
      statuses.set(status, mapping.statuses.get(status) ?? getAutomaticStatus(getRowValues(row, mapping)));
  }
  return statuses;
}

/** Throws when the file has dates like 01/02/2026 and no other date, or choice of the user, settles their order. */
export function resolveDateOrder({ headers, rows }: Table, { columns, dateOrder }: TableMapping): DateOrder {
  if (dateOrder) return dateOrder;

  const examples = new Map<DateOrder | 'either', { column: string; value: string }>();
  for (const [index, header] of headers.entries()) {
    if (!DATE_COLUMNS.some((column) => column === columns[index])) continue;
    for (const { cells } of rows) {
      const value = cells[index]?.trim() ?? '';
      const evidence = getDateOrderEvidence(value);
      if (evidence && !examples.has(evidence)) examples.set(evidence, { column: header, value });
    }
  }

  const example = examples.get('either');
  if (example && examples.has('day_first') === examples.has('month_first')) {
    throw new ImportError(
      { code: 'date_order_ambiguous', ...example },
      `day and month are ambiguous in the date "${example.value}" of column "${example.column}"`,
    );
  }
  return examples.has('month_first') ? 'month_first' : 'day_first';
}

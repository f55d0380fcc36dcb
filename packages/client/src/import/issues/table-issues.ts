import type { StageTransition } from '@tracker/domain';

import { ImportError } from '../import-error.ts';
import { isFilled } from './find-header.ts';
import type { SkippedRow, SourceIssue } from './imported-issue.ts';
import { type DateOrder, parseTimestamp } from './parse-date.ts';
import { findResolution } from './presets.ts';
import type { Table, TableRow } from './read-table.ts';
import {
  DATE_COLUMNS,
  getAutomaticStatus,
  getRowValues,
  resolveDateOrder,
  type RowValues,
  type TableMapping,
} from './table-mapping.ts';
import { findTotalRows } from './total-rows.ts';

/** Jira writes `date;author;text`. This app's export puts the date on the first line. */
const DATED_COMMENT_PATTERN = /^([^;\n]{1,60}:\d\d[^;\n]{0,20})(?:;[^;\n]*;|\n)(.*)$/s;

const EMPTY_DATE_PATTERN = /^(-+|[–—]|n\/?a|null|none)$/i;

function readNote(comment: string, dateOrder: DateOrder): SourceIssue['notes'][number] {
  const [, dateText = '', body = ''] = DATED_COMMENT_PATTERN.exec(comment) ?? [];
  const createdAt = parseTimestamp(dateText, dateOrder);
  return { body: createdAt ? body : comment, createdAt };
}

function getStatus(values: RowValues, mapping: TableMapping): StageTransition {
  const status = mapping.statuses.get(values.status?.[0] ?? '') ?? getAutomaticStatus(values);
  // A status such as "Closed" says less than the resolution column does.
  if (status.resolution !== 'fixed') return status;
  return { stage: 'closed', resolution: findResolution(values.resolution?.[0] ?? '') ?? 'fixed' };
}

export function createRowReader(table: Table, mapping: TableMapping): (row: TableRow) => SourceIssue | SkippedRow {
  if (!mapping.columns.includes('title')) {
    throw new ImportError({ code: 'title_column_missing' }, 'the file has no column that is recognized as the title');
  }
  const dateOrder = resolveDateOrder(table, mapping);
  const utcColumns = mapping.columns.filter((_, index) => /utc\W*$/i.test(table.headers[index] ?? ''));
  const totalRows = findTotalRows(table.rows, mapping);

  return function readRow(row) {
    const { rowNumber } = row;
    if (totalRows.includes(row)) return { rowNumber, reason: 'total_row', value: row.cells.find(isFilled) ?? '' };
    const extraCell = row.cells.slice(table.headers.length).find((cell) => cell.trim() !== '');
    if (extraCell !== undefined) return { rowNumber, reason: 'too_many_cells', value: extraCell };

    const values = getRowValues(row, mapping);
    const dates: Pick<SourceIssue, (typeof DATE_COLUMNS)[number]> = {
      createdAt: null,
      updatedAt: null,
      closedAt: null,
    };
    for (const column of DATE_COLUMNS) {
      const value = values[column]?.find((text) => !EMPTY_DATE_PATTERN.test(text));
      if (value === undefined) continue;
      dates[column] = parseTimestamp(value, dateOrder, utcColumns.includes(column));
      if (dates[column] === null) return { rowNumber, reason: 'date_invalid', value };
    }

    const [versionName, ...otherVersionNames] = values.version ?? [];
    const [affectedVersionName, ...otherAffectedNames] = values.affectedVersion ?? [];
    const [kind = ''] = values.kind ?? [];
    return {
      ...getStatus(values, mapping),
      ...dates,
      key: values.key?.[0] ?? '',
      url: values.url?.[0] ?? '',
      title: values.title?.join(' ') ?? '',
      description: values.description?.join('\n\n') ?? '',
      priority: values.priority?.[0] ?? '',
      // GitLab gives every issue the type "Issue", and the kind in a label.
      kind: kind.toLowerCase() === 'issue' ? '' : kind,
      // An issue has one version, so further ones are kept as labels.
      labels: [...(values.labels ?? []), ...otherVersionNames, ...otherAffectedNames.map((name) => `found in ${name}`)],
      version: versionName ? { name: versionName } : null,
      affectedVersion: affectedVersionName ? { name: affectedVersionName } : null,
      reporter: values.reporter?.[0] ?? '',
      reporterEmail: values.reporterEmail?.[0] ?? '',
      notes: (values.comment ?? []).map((comment) => readNote(comment, dateOrder)),
    };
  };
}

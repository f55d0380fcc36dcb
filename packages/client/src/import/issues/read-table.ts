import Papa from 'papaparse';

import { ImportError } from '../import-error.ts';
import { assertRowCount } from '../read-text.ts';
import type { TaskSteps } from '../task-steps.ts';
import { findHeader, isFilled } from './find-header.ts';

const CHUNK_LENGTH = 20_000;

/** The apostrophe that an export puts before a cell, so that a spreadsheet does not run it as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@\t\n])/;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

/** Yields each row with the offset of its end in `text`. Parses one chunk at a time, so that the caller can pause. */
function* parseRows(text: string, delimiter: string): Generator<TableRow & { endOffset: number }> {
  let rowNumber = 0;
  let chunkOffset = 0;
  let chunkLength = CHUNK_LENGTH;

  while (chunkOffset < text.length) {
    const results: Papa.ParseStepResult<string[]>[] = [];
    const chunk = text.slice(chunkOffset, chunkOffset + chunkLength);
    Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (result) => results.push(result) });
    const isLastChunk = chunkOffset + chunkLength >= text.length;
    // A chunk may end inside its last row, so the next chunk starts with that row.
    if (!isLastChunk) results.pop();

    for (const { data: cells, errors, meta } of results) {
      rowNumber++;
      if (errors.length > 0) {
        throw new ImportError(
          { code: 'quote_unbalanced', rowNumber },
          `row ${rowNumber} has an unbalanced quote, or the file is truncated`,
        );
      }
      yield { rowNumber, cells, endOffset: chunkOffset + meta.cursor };
    }
    if (isLastChunk) return;

    chunkOffset += results.at(-1)?.meta.cursor ?? 0;
    chunkLength = results.length > 0 ? CHUNK_LENGTH : 2 * chunkLength;
  }
}

/** A program ends every row alike. A last row that is shorter and lacks its line ending was cut off. */
function assertLastRowComplete(text: string, { headers, rows }: Table): void {
  const lastRow = rows.at(-1);
  const cellCounts = new Set(rows.slice(0, -1).map((row) => row.cells.length));
  const [usualCellCount = headers.length - 1] = cellCounts;
  if (!lastRow || text.endsWith('\n') || cellCounts.size > 1 || lastRow.cells.length >= usualCellCount) return;
  throw new ImportError(
    { code: 'file_truncated', rowNumber: lastRow.rowNumber },
    `the file is truncated in row ${lastRow.rowNumber}`,
  );
}

/** Reads CSV or TSV. Rows above the header and empty rows are ignored. */
export function* readTable(text: string): TaskSteps<Table> {
  const header = findHeader(text);
  const table: Table = { headers: [], rows: [] };

  for (const { rowNumber, cells, endOffset } of parseRows(text, header.delimiter)) {
    yield endOffset / text.length;
    if (rowNumber === header.rowNumber) table.headers = cells.map((cell) => cell.trim());
    if (rowNumber <= header.rowNumber || !cells.some(isFilled)) continue;
    // Exports that were joined end to end repeat their header.
    if (table.headers.length > 1 && table.headers.every((name, index) => name === cells[index]?.trim())) continue;

    table.rows.push({ rowNumber, cells: cells.map((cell) => cell.replace(FORMULA_GUARD_PATTERN, '')) });
    assertRowCount(table.rows.length);
  }
  assertLastRowComplete(text, table);
  return table;
}

import Papa from 'papaparse';

import { ImportError } from '../import-error.ts';
import { assertRowCount } from '../read-text.ts';
import { findKnownColumn } from './presets.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const MAX_HEADER_LENGTH = 100;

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

interface HeaderCandidate {
  delimiter: string;
  rowNumber: number;
  knownCount: number;
  filledCount: number;
}

/** A code fence, left over from copying the table out of Markdown, counts as empty. */
function isFilled(cell: string): boolean {
  return !/^(```\w*)?$/.test(cell.trim());
}

/** The header is the first row with the most known column names, or without any, with the most cells. */
function findHeader(text: string): HeaderCandidate {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const filledCounts = data.map((cells) => cells.filter(isFilled).length);
    return data.map((cells, index): HeaderCandidate => {
      const filledCount = filledCounts[index] ?? 0;
      const knownCount = cells.filter((cell) => cell.length < MAX_HEADER_LENGTH && findKnownColumn(cell)).length;
      // Below unknown headers, a data row may hold one known name by chance, such as the kind "Task".
      const isDataRow =
        knownCount === 1 && filledCounts.slice(0, index).some((count) => count > 1 && count >= filledCount);
      return { delimiter, rowNumber: index + 1, filledCount, knownCount: isDataRow ? 0 : knownCount };
    });
  });
  return candidates.reduce((best, candidate) =>
    (candidate.knownCount - best.knownCount || candidate.filledCount - best.filledCount) > 0 ? candidate : best,
  );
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
export function readTable(text: string): Table {
  const header = findHeader(text);
  const table: Table = { headers: [], rows: [] };
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, which would delay refusing a file with too many rows.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber++;
      if (errors.length > 0)
        throw new ImportError(
          { code: 'quote_unbalanced', rowNumber },
          `row ${rowNumber} has an unbalanced quote, or the file is truncated`,
        );
      if (rowNumber === header.rowNumber) table.headers = cells.map((cell) => cell.trim());
      if (rowNumber <= header.rowNumber || !cells.some(isFilled)) return;
      // Exports that were joined end to end repeat their header.
      if (table.headers.length > 1 && table.headers.every((name, index) => name === cells[index]?.trim())) return;

      table.rows.push({ rowNumber, cells: cells.map((cell) => cell.replace(FORMULA_GUARD_PATTERN, '')) });
      assertRowCount(table.rows.length);
    },
  });
  assertLastRowComplete(text, table);
  return table;
}

import type { TableRow } from './read-table.ts';
import { DATE_COLUMNS, type TableMapping } from './table-mapping.ts';

const MAX_TOTAL_ROW_COUNT = 5;
const ROUNDING_TOLERANCE = 0.051;

/** What spreadsheets and their users call such a row, optionally with a count: "Total:", "Total (12 issues)". */
const LABEL_PATTERN =
  /^((grand |sub-?)?totals?|sum|count|average|summe|gesamt|(gesamt)?ergebnis|totale|totaal|total g[eé]n[eé]ral|итого|合計|合计)[ :=(]{0,3}\d{0,6}( ?(issues|tasks|bugs|items|rows)[ :=]{0,3}\d{0,6})?\)?$/i;
/** Labels that are also plausible titles. */
const AMBIGUOUS_LABEL_PATTERN = /^(sum|count|average)$/i;
/** A number with an optional currency sign or short unit. */
const NUMBER_PATTERN = /^[$€£]?(-?\d[\d.,\s]*)(%|[$€£]|[hd]|pts?)?$/i;
const THOUSANDS_SEPARATOR_PATTERN = /[.,\s](?=\d{3}(\D|$))/g;

/** Their values may look like numbers, but are never summed. */
const UNSUMMED_COLUMNS: TableMapping['columns'] = ['key', ...DATE_COLUMNS];

function getCell({ cells }: TableRow, columnIndex: number): string {
  return cells[columnIndex]?.trim() ?? '';
}

function parseNumber(cell: string): number | null {
  const digits = NUMBER_PATTERN.exec(cell)?.[1];
  return digits ? Number.parseFloat(digits.replace(THOUSANDS_SEPARATOR_PATTERN, '').replace(',', '.')) : null;
}

/** Whether the row holds a label such as "Total" and, after it, nothing but numbers. */
function hasTotalLayout({ cells }: TableRow): boolean {
  const [label = '', ...otherCells] = cells.map((cell) => cell.trim()).filter(Boolean);
  if (otherCells.length === 0 && AMBIGUOUS_LABEL_PATTERN.test(label)) return false;
  return LABEL_PATTERN.test(label) && otherCells.every((cell) => parseNumber(cell) !== null);
}

/** Whether the cell is the count or the sum of `columnCells`, or is empty although all of those are filled. */
function isTotalCell(cell: string, columnCells: string[]): boolean {
  if (cell === '') return !columnCells.includes('');

  const value = parseNumber(cell);
  const sum = columnCells.reduce((partialSum, columnCell) => partialSum + (parseNumber(columnCell) ?? 0), 0);
  return value !== null && (value === columnCells.length || Math.abs(value - sum) < ROUNDING_TOLERANCE);
}

/** Returns the rows at the end of a table that summarize the others. The label alone could be an issue's title. */
export function findTotalRows(rows: TableRow[], { columns }: TableMapping): TableRow[] {
  const dataRowCount = rows.findLastIndex((row) => !hasTotalLayout(row)) + 1;
  if (dataRowCount === 0) return [];

  const dataRows = rows.slice(0, dataRowCount);

  function hasTotalCell(row: TableRow): boolean {
    return columns.some((_, index) =>
      isTotalCell(
        getCell(row, index),
        dataRows.map((dataRow) => getCell(dataRow, index)),
      ),
    );
  }

  function hasKeyOrDate(row: TableRow): boolean {
    return columns.some((column, index) => {
      const value = parseNumber(getCell(row, index));
      return UNSUMMED_COLUMNS.includes(column) && value !== null && value !== dataRowCount;
    });
  }

  const trailingRows = rows.slice(dataRowCount).slice(-MAX_TOTAL_ROW_COUNT);
  return trailingRows.filter((row) => hasTotalCell(row) && !hasKeyOrDate(row));
}

import Papa from 'papaparse';

import { findKnownColumn, findSeedKindId, findStatus } from './presets.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_ROW_COUNT = 30;
const SEARCH_LENGTH = 100_000;
const MAX_HEADER_LENGTH = 100;
const QUOTED_CELL_PATTERN = /(^|[,;\t|\n])((?:"[^"]*")+)/g;
const SEPARATOR_PATTERN = /[,;\t|\n]/g;

interface HeaderCandidate {
  delimiter: string;
  rowNumber: number;
  knownCount: number;
  filledCount: number;
}

/** A code fence, left over from copying the table out of Markdown, counts as empty. */
export function isFilled(cell: string): boolean {
  return !/^(```\w*)?$/.test(cell.trim());
}

/** Under a wrong delimiter a quoted cell would be split, and a Markdown table inside it could pass for the header. */
function removeQuotedSeparators(text: string): string {
  return text.replace(
    QUOTED_CELL_PATTERN,
    (_, prefix: string, cell: string) => prefix + cell.replace(SEPARATOR_PATTERN, ' '),
  );
}

function listCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const { data: rows } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: SEARCH_ROW_COUNT });
  const filledCounts = rows.map((cells) => cells.filter(isFilled).length);

  return rows.map((cells, index) => {
    const filledCount = filledCounts[index] ?? 0;
    const knownNames = cells.filter((cell) => cell !== '' && cell.length < MAX_HEADER_LENGTH && findKnownColumn(cell));
    // A data row may hold column names: values such as "Task" and "Done", and one more by chance.
    const unambiguousNames = knownNames.filter((name) => !findSeedKindId(name) && !findStatus(name));
    const isDataRow =
      unambiguousNames.length < 2 && filledCounts.slice(0, index).some((count) => count > 1 && count >= filledCount);
    return { delimiter, rowNumber: index + 1, filledCount, knownCount: isDataRow ? 0 : knownNames.length };
  });
}

/** The header is the first row with the most known column names, or without any, with the most cells. */
export function findHeader(text: string): Pick<HeaderCandidate, 'delimiter' | 'rowNumber'> {
  const searchedText = removeQuotedSeparators(text.slice(0, SEARCH_LENGTH));
  return DELIMITERS.flatMap((delimiter) => listCandidates(searchedText, delimiter)).reduce((best, candidate) =>
    (candidate.knownCount - best.knownCount || candidate.filledCount - best.filledCount) > 0 ? candidate : best,
  );
}

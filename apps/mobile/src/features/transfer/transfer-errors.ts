import { ImportError, type ImportProblem, MAX_IMPORT_ROWS } from '@tracker/client';

function getProblemMessage(problem: ImportProblem): string {
  switch (problem.code) {
    case 'file_too_large':
      return 'This file is larger than 50 MB. Split it and import the parts.';
    case 'too_many_rows':
      return `This file has more than ${MAX_IMPORT_ROWS.toLocaleString()} rows. Split it and import the parts.`;
    case 'file_empty':
      return 'This file is empty.';
    case 'encoding_invalid':
      return "This isn't a UTF-8 text file. In a spreadsheet, save it as “CSV UTF-8”.";
    case 'format_unsupported':
      return "This file isn't in one of the formats listed on this screen.";
    case 'syntax_invalid':
      return `This isn't valid ${problem.format}, or it is cut off: ${problem.detail}`;
    case 'quote_unbalanced':
      return `Row ${problem.rowNumber} has a quotation mark that isn't closed properly, or the file is cut off there.`;
    case 'file_truncated':
      return `The file seems cut off in row ${problem.rowNumber}. If that row is complete, add a line break after it.`;
    case 'title_column_missing':
      return 'Choose the column that holds the title.';
    case 'date_order_ambiguous':
      return `“${problem.value}” in ${problem.column} can be read two ways. Choose whether the day or the month comes first.`;
    case 'archive_invalid':
      return `This isn't a complete Solo Tracker backup: ${problem.detail}. Nothing was changed.`;
    case 'archive_too_large':
      return 'A backup holds up to 4 GB. Delete some large attachments permanently, then try again.';
    case 'archive_format_newer':
      return 'This backup is from a newer Solo Tracker. Update the app to restore it. Nothing was changed.';
  }
}

export function getTransferErrorMessage(error: unknown): string {
  if (error instanceof ImportError) return getProblemMessage(error.problem);
  return "It couldn't be finished. Check that this device has free space, then try again.";
}

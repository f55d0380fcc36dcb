export type ImportProblem =
  | { code: 'file_too_large' }
  | { code: 'too_many_rows' }
  | { code: 'file_empty' }
  | { code: 'encoding_invalid' }
  | { code: 'format_unsupported' }
  | { code: 'syntax_invalid'; format: string; detail: string }
  | { code: 'quote_unbalanced'; rowNumber: number }
  | { code: 'file_truncated'; rowNumber: number }
  | { code: 'title_column_missing' }
  | { code: 'date_order_ambiguous'; column: string; value: string }
  | { code: 'archive_invalid'; detail: string }
  | { code: 'archive_too_large' }
  | { code: 'archive_format_newer'; formatVersion: number };

/** A file that cannot be used. The screen turns `problem` into the user's wording. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

/** Runs a parser library and reports its failure as an `ImportError`. */
export function parseSyntax<Result>(format: string, parseText: () => Result): Result {
  try {
    return parseText();
  } catch (error) {
    const [detail = ''] = (error as Error).message.split('\n');
    throw new ImportError({ code: 'syntax_invalid', format, detail }, `the file is not valid ${format}: ${detail}`);
  }
}

import type { SqlValue } from './sqlite-driver.ts';

const MAX_STATEMENT_COUNT = 100;

/** In characters. A prepared statement holds a copy of its parameters until it runs again. */
const MAX_RETAINED_PARAMETER_LENGTH = 250_000;

interface StatementFunctions<Statement> {
  prepareStatement(text: string): Statement | Promise<Statement>;
  /** Must read every row, which releases the statement's locks. */
  readRows(statement: Statement, parameters: SqlValue[]): unknown[] | Promise<unknown[]>;
  finalizeStatement?(statement: Statement): Promise<void>;
}

function isLargeParameter(value: SqlValue): boolean {
  return typeof value === 'string' && value.length > MAX_RETAINED_PARAMETER_LENGTH;
}

/** Keeps one connection's most recently used prepared statements. Compiling a small query takes longer than running it. */
export class StatementCache<Statement> {
  /** By SQL text, least recently used first. */
  private readonly statements = new Map<string, Statement>();
  private readonly functions: StatementFunctions<Statement>;

  constructor(functions: StatementFunctions<Statement>) {
    this.functions = functions;
  }

  async executeStatement<Row>(text: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.statements.get(text) ?? (await this.functions.prepareStatement(text));
    this.statements.delete(text);

    let isReusable = false;
    try {
      const rows = await this.functions.readRows(statement, parameters);
      isReusable = !parameters.some(isLargeParameter);
      return rows as Row[];
    } finally {
      // A statement that failed between two rows would keep its read lock, which blocks WAL checkpoints.
      await (isReusable ? this.addStatement(text, statement) : this.functions.finalizeStatement?.(statement));
    }
  }

  private async addStatement(text: string, statement: Statement): Promise<void> {
    this.statements.set(text, statement);
    for (const [oldestText, oldestStatement] of this.statements) {
      if (this.statements.size <= MAX_STATEMENT_COUNT) break;
      this.statements.delete(oldestText);
      await this.functions.finalizeStatement?.(oldestStatement);
    }
  }
}

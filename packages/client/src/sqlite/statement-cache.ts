const MAX_STATEMENT_COUNT = 100;

/** Keeps one connection's most recently used prepared statements. Compiling a small query takes longer than running it. */
export class StatementCache<Statement> {
  /** By SQL text, least recently used first. */
  private readonly statements = new Map<string, Statement>();
  private readonly prepareStatement: (text: string) => Statement | Promise<Statement>;
  private readonly finalizeStatement: (statement: Statement) => unknown;

  constructor(
    prepareStatement: (text: string) => Statement | Promise<Statement>,
    finalizeStatement: (statement: Statement) => unknown = () => {},
  ) {
    this.prepareStatement = prepareStatement;
    this.finalizeStatement = finalizeStatement;
  }

  async getStatement(text: string): Promise<Statement> {
    const statement = this.statements.get(text) ?? (await this.prepareStatement(text));
    this.statements.delete(text);
    this.statements.set(text, statement);

    for (const [oldestText, oldestStatement] of this.statements) {
      if (this.statements.size <= MAX_STATEMENT_COUNT) break;
      this.statements.delete(oldestText);
      await this.finalizeStatement(oldestStatement);
    }
    return statement;
  }
}

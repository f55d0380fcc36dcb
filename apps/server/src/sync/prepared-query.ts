import type pg from 'pg';

const statementNames = new Map<string, string>();

/** Runs a statement that each connection parses only once. `text` must be one of a fixed set. */
export async function runPreparedQuery<Row extends pg.QueryResultRow>(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const { rows } = await client.query<Row>({ name: statementNames.get(text), text, values });
  return rows;
}

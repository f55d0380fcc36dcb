import { hash } from 'node:crypto';

import type pg from 'pg';

/** Runs a statement that each connection parses only once. `text` must be one of a fixed set. */
export async function runPreparedQuery<Row extends pg.QueryResultRow>(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const { rows } = await client.query<Row>({ name: hash('sha1', text), text, values });
  return rows;
}

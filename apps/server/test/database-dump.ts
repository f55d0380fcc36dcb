import { type Database, runTransaction } from '../src/database/database.ts';

/** The rows of every table as JSON, by table name. `owners` comes first, because other tables reference it. */
export async function dumpDatabase({ pool }: Database) {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename <> 'owners'",
  );
  const columns = tables.map(
    ({ tablename }) => `(SELECT json_agg(entry)::text FROM ${tablename} AS entry) AS ${tablename}`,
  );
  const { rows } = await pool.query<Record<string, string | null>>(`SELECT ${columns.join(', ')}`);
  return rows[0];
}

export function restoreDatabase(database: Database, dump: Record<string, string | null>) {
  return runTransaction(database, async (client) => {
    for (const [table, rowsJson] of Object.entries(dump)) {
      await client.query(`DELETE FROM ${table}`);
      await client.query(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`, [rowsJson]);
    }
  });
}

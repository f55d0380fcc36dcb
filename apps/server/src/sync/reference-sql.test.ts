import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { RELATIONS } from '@tracker/domain';
import { snakeCase } from 'change-case';

import { startTestServer } from '../../test/index.ts';
import { loadRecordTables } from './record-tables.ts';
import { buildReferenceStatement } from './reference-sql.ts';

const server = await startTestServer();
after(() => server.close());
const tables = await loadRecordTables(server.database);

async function getQueryPlan(relation) {
  const [, { rows }] = await server.database.pool.query(`
    PREPARE lookup AS ${buildReferenceStatement(tables, relation)};
    EXPLAIN EXECUTE lookup (NULL, NULL);
    DEALLOCATE lookup`);
  return rows.map((row) => row['QUERY PLAN']).join('\n');
}

for (const relation of RELATIONS.filter(({ onDelete }) => onDelete === 'cascade')) {
  test(`the children by ${relation.type}.${relation.field} are found through that column's index`, async () => {
    assert.match(await getQueryPlan(relation), new RegExp(`using ${relation.type}_${snakeCase(relation.field)}_`));
  });
}

for (const relation of RELATIONS.filter(({ onDelete }) => onDelete === 'clear')) {
  test(`current and cleared references by ${relation.type}.${relation.field} are matched by hash`, async () => {
    assert.equal((await getQueryPlan(relation)).match(/hashed SubPlan/g)?.length, 2);
  });
}

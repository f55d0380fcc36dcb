import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../test/index.ts';

const server = await startTestServer();
after(() => server.close());

for (const [condition, expectedIndex] of [
  ['id = $2', 'issues_pkey'],
  ['project_id = $2 AND number = 1', 'issues_project_id_owner_id_number_idx'],
  ['synced_at > $2 ORDER BY synced_at', 'issues_owner_id_synced_at_idx'],
]) {
  test(`the plan for "${condition}" on an empty table uses ${expectedIndex}`, async () => {
    const [, { rows }] = await server.database.pool.query(`
      PREPARE ${expectedIndex}_lookup AS SELECT id FROM issues WHERE owner_id = $1 AND ${condition} LIMIT 1;
      EXPLAIN EXECUTE ${expectedIndex}_lookup (NULL, NULL)`);

    assert.match(JSON.stringify(rows), new RegExp(`using ${expectedIndex} `));
  });
}

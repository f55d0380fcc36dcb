import { type Kysely, sql } from 'kysely';

// With these, every cascading relation has an index. The initial schema explains the predicates.
const PARENT_INDEXES = `
  CREATE INDEX ON deliverables (project_id, owner_id) WHERE project_id IS NOT NULL;
  CREATE INDEX ON dependencies (project_id, owner_id) WHERE project_id IS NOT NULL;
  CREATE INDEX ON environments (project_id, owner_id) WHERE project_id IS NOT NULL;
  CREATE INDEX ON deployments (build_id, owner_id) WHERE build_id IS NOT NULL;
  CREATE INDEX ON deployments (environment_id, owner_id) WHERE environment_id IS NOT NULL;
  CREATE INDEX ON text_conflicts (record_id, owner_id) WHERE record_id IS NOT NULL;`;

export async function createParentIndexes(kysely: Kysely<unknown>): Promise<void> {
  await sql.raw(PARENT_INDEXES).execute(kysely);
}

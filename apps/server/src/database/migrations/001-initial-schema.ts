import { type Kysely, sql } from 'kysely';

const AUTH_TABLES = `
  CREATE TABLE owners (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_hash text NOT NULL UNIQUE,
    last_synced_at timestamptz NOT NULL DEFAULT 'epoch'
  );
  CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0
  );
  CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
    device_name text,
    used_generation integer NOT NULL DEFAULT 0,
    last_used_at timestamptz NOT NULL,
    watermark timestamptz NOT NULL DEFAULT 'epoch'
  );
  CREATE INDEX ON auth_sessions (owner_id);
  -- Unlogged, so that counting a request never waits for the disk. A database crash only resets the counts.
  CREATE UNLOGGED TABLE session_request_counts (
    session_id uuid PRIMARY KEY,
    window_index bigint NOT NULL,
    request_count integer NOT NULL
  );
  CREATE TABLE server_values (key text PRIMARY KEY, value text NOT NULL);
  -- The layout that rate-limiter-flexible requires.
  CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);`;

// There are no foreign keys between entities, because a child can arrive before its parent.
const ENTITY_COLUMNS = {
  settings: `
    features jsonb NOT NULL,
    allow_stage_skip boolean NOT NULL,
    stage_names jsonb NOT NULL,
    hidden_stages text[] NOT NULL`,
  issue_kinds: `
    name text NOT NULL,
    sort_order integer NOT NULL`,
  reporters: `
    name text NOT NULL,
    email text,
    notes text NOT NULL`,
  projects: `
    name text NOT NULL,
    description text NOT NULL,
    archived boolean NOT NULL`,
  deliverables: `
    project_id uuid NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    notes text NOT NULL`,
  dependencies: `
    project_id uuid NOT NULL,
    name text NOT NULL,
    version_spec text,
    source_url text,
    notes text NOT NULL`,
  environments: `
    project_id uuid NOT NULL,
    name text NOT NULL,
    description text NOT NULL`,
  versions: `
    project_id uuid NOT NULL,
    label text NOT NULL,
    status text NOT NULL,
    target_date date,
    released_at date,
    notes text NOT NULL`,
  builds: `
    version_id uuid NOT NULL,
    number text NOT NULL,
    built_at timestamptz NOT NULL,
    notes text NOT NULL,
    deliverable_ids uuid[] NOT NULL`,
  deployments: `
    build_id uuid NOT NULL,
    environment_id uuid NOT NULL,
    deployed_at timestamptz NOT NULL,
    note text`,
  issues: `
    project_id uuid NOT NULL,
    number bigint NOT NULL,
    title text NOT NULL,
    kind_id uuid NOT NULL,
    priority text NOT NULL,
    stage text NOT NULL,
    resolution text,
    version_id uuid,
    reporter_id uuid,
    description text NOT NULL,
    labels text[] NOT NULL,
    affected_version_id uuid,
    duplicate_of_issue_id uuid,
    import_key text`,
  issue_notes: `
    issue_id uuid NOT NULL,
    body text NOT NULL`,
  stage_changes: `
    issue_id uuid NOT NULL,
    "from" text,
    "to" text NOT NULL,
    at timestamptz NOT NULL,
    note text`,
  attachments: `
    issue_id uuid NOT NULL,
    file_name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes bigint NOT NULL,
    local_uri text NOT NULL,
    origin_device_id text NOT NULL`,
  email_logs: `
    issue_id uuid NOT NULL,
    reporter_id uuid,
    subject text NOT NULL,
    sent_at timestamptz NOT NULL`,
  journal_entries: `
    title text NOT NULL,
    body text NOT NULL,
    written_at timestamptz NOT NULL,
    written_on date,
    project_id uuid,
    version_id uuid,
    issue_id uuid,
    category text`,
  text_conflicts: `
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    field text NOT NULL,
    text text NOT NULL`,
};

// The predicates here and on the `synced_at` indexes hold for every row. They hide an index from queries that do not
// constrain that column, because on a small table the planner would choose it over the primary key and keep that plan.
const PARENT_INDEXES = `
  CREATE INDEX ON versions (project_id, owner_id) WHERE project_id IS NOT NULL;
  CREATE INDEX ON builds (version_id, owner_id) WHERE version_id IS NOT NULL;
  CREATE INDEX ON issues (project_id, owner_id, number) WHERE project_id IS NOT NULL;
  CREATE INDEX ON issue_notes (issue_id, owner_id) WHERE issue_id IS NOT NULL;
  CREATE INDEX ON stage_changes (issue_id, owner_id) WHERE issue_id IS NOT NULL;
  CREATE INDEX ON attachments (issue_id, owner_id) WHERE issue_id IS NOT NULL;
  CREATE INDEX ON email_logs (issue_id, owner_id) WHERE issue_id IS NOT NULL;`;

export async function createInitialSchema(kysely: Kysely<unknown>): Promise<void> {
  const entityTables = Object.entries(ENTITY_COLUMNS).map(
    ([table, columns]) => `
      CREATE TABLE ${table} (
        owner_id uuid NOT NULL,
        id uuid NOT NULL,
        synced_at timestamptz NOT NULL,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted boolean NOT NULL,
        deletion_root_id uuid,
        purged_at timestamptz,
        field_timestamps json NOT NULL,
        version_vector json NOT NULL,
        cleared_references jsonb NOT NULL,
        ${columns},
        PRIMARY KEY (owner_id, id)
      );
      CREATE INDEX ON ${table} (owner_id, synced_at) WHERE synced_at IS NOT NULL;`,
  );
  await sql.raw([AUTH_TABLES, ...entityTables, PARENT_INDEXES].join('\n')).execute(kysely);
}

import type { RequestAuthenticator } from '../auth/authenticate-request.ts';
import type { Database } from '../database/database.ts';
import type { Clock } from '../dependencies.ts';
import type { RecordTables } from './record-tables.ts';

export interface SyncDependencies {
  database: Database;
  tables: RecordTables;
  clock: Clock;
  authenticateRequest: RequestAuthenticator;
}

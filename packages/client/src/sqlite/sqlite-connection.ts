import { Mutex } from 'async-mutex';
import { Subject } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';

import type { SqliteDatabase, SqliteDriver, SqlValue } from './sqlite-driver.ts';

const MIN_CACHE_SIZE_KIB = 32_000;
const MAX_CACHE_SIZE_KIB = 128_000;
const MAX_DEFERRED_WRITE_COUNT = 10;

export interface SqlExecutor {
  executeSql<Row>(query: Sql): Promise<Row[]>;
}

export interface SqlTransaction extends SqlExecutor {
  executeScript(script: string): Promise<void>;
  /** Runs `listener` after the commit and before the next statement on the connection. */
  addCommitListener(listener: () => void): void;
}

/** The right side of `IN`. It binds one parameter, so the list has no length limit. */
export function createSqlList(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Runs one statement or transaction at a time, so that no reader sees an uncommitted write. */
export class SqliteConnection implements SqlExecutor {
  /** The error of each statement that failed, whoever ran it. */
  readonly errors$ = new Subject<unknown>();

  private readonly database: SqliteDatabase;
  private readonly mutex = new Mutex();
  private readonly deferredWrites: Sql[] = [];

  constructor(database: SqliteDatabase) {
    this.database = database;
  }

  executeSql<Row>(query: Sql): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.executeUnlocked<Row>(query));
  }

  /**
   * Commits `query` with the next transaction, ahead of its statements, which saves an fsync. Until then `executeSql`
   * does not see the write and a kill or `close` loses it, so it suits only progress markers.
   */
  async deferWrite(query: Sql): Promise<void> {
    this.deferredWrites.push(query);
    if (this.deferredWrites.length >= MAX_DEFERRED_WRITE_COUNT) await this.runTransaction(async () => {});
  }

  /** `runStatements` must use `transaction`. Awaiting this connection inside it would deadlock. */
  runTransaction<Result>(runStatements: (transaction: SqlTransaction) => Promise<Result>): Promise<Result> {
    const commitListeners: (() => void)[] = [];
    const statementMutex = new Mutex();
    let hasEnded = false;

    // With `Promise.all`, a command's statements overlap, and one branch goes on after the other has failed.
    function runStatement<Output>(execute: () => Promise<Output>): Promise<Output> {
      return statementMutex.runExclusive(() => {
        if (hasEnded) throw new Error('the transaction has ended');
        return execute();
      });
    }

    const transaction: SqlTransaction = {
      executeSql: (query) => runStatement(() => this.executeUnlocked(query)),
      executeScript: (script) => runStatement(() => this.reportFailure(this.database.executeScript(script))),
      addCommitListener: (listener) => commitListeners.push(listener),
    };

    return this.mutex.runExclusive(async () => {
      let result: Result;
      try {
        await transaction.executeScript('BEGIN IMMEDIATE');
        const deferredWrites = [...this.deferredWrites];
        for (const query of deferredWrites) await transaction.executeSql(query);
        result = await runStatements(transaction);
        await transaction.executeScript('COMMIT');
        hasEnded = true;
        this.deferredWrites.splice(0, deferredWrites.length);
      } catch (error) {
        hasEnded = true;
        // After some errors, such as a full disk, SQLite has rolled back already and refuses a second ROLLBACK.
        await statementMutex.runExclusive(() => this.database.executeScript('ROLLBACK')).catch(() => {});
        throw error;
      }
      for (const listener of commitListeners) listener();
      return result;
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.database.close());
  }

  private executeUnlocked<Row>(query: Sql): Promise<Row[]> {
    return this.reportFailure(this.database.executeStatement(query.sql, query.values as SqlValue[]));
  }

  private reportFailure<Result>(execution: Promise<Result>): Promise<Result> {
    return execution.catch((error: unknown) => {
      this.errors$.next(error);
      throw error;
    });
  }
}

async function applyMigrations(transaction: SqlTransaction, migrations: readonly string[]): Promise<void> {
  const [row] = await transaction.executeSql<{ user_version: number }>(sql`PRAGMA user_version`);
  const formatVersion = row?.user_version ?? 0;
  if (formatVersion > migrations.length) {
    throw new Error(`database format ${formatVersion} is newer than the supported format ${migrations.length}`);
  }
  if (formatVersion === migrations.length) return;

  for (const script of migrations.slice(formatVersion)) await transaction.executeScript(script);
  await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

/**
 * A search scans all search text, which is about a twelfth of the file. With a smaller cache each keystroke would read
 * it again, and evict the pages of every other query.
 */
async function computeCacheSizeKib(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.executeSql<{ fileSizeKib: number }>(
    sql`SELECT page_count * page_size / 1024 AS fileSizeKib FROM pragma_page_count, pragma_page_size`,
  );
  return Math.min(Math.max(Math.ceil((row?.fileSizeKib ?? 0) / 8), MIN_CACHE_SIZE_KIB), MAX_CACHE_SIZE_KIB);
}

/** Opens the database and runs the `migrations` that it has not had. `user_version` holds their count. */
export async function openSqliteConnection(
  driver: SqliteDriver,
  fileName: string,
  migrations: readonly string[],
): Promise<SqliteConnection> {
  const database = await driver.openDatabase(fileName);
  const connection = new SqliteConnection(database);
  try {
    // FULL makes each commit durable across a power loss. WAL's usual NORMAL does not.
    await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY');
    // In pages. Most commits rewrite the same index pages, which a checkpoint copies to the database only once.
    await database.executeScript('PRAGMA wal_autocheckpoint = 4000');
    // In bytes. The log otherwise keeps the size of the largest transaction until `close`, which a phone never calls on exit.
    await database.executeScript('PRAGMA journal_size_limit = 32000000');
    // Overwrites freed space, where every earlier version of a purged text would otherwise remain.
    await database.executeScript('PRAGMA secure_delete = ON');
    await database.executeScript(`PRAGMA cache_size = -${await computeCacheSizeKib(connection)}`);
    await connection.runTransaction((transaction) => applyMigrations(transaction, migrations));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

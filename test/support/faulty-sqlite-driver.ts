import { setImmediate, setTimeout } from 'node:timers/promises';

import type { SqliteDatabase, SqliteDriver } from '@tracker/client';

export class InjectedError extends Error {}

/** RxDB does not await its checkpoint reads and writes, so a fault in one surfaces as an unhandled rejection. */
export function ignoreInjectedRejections() {
  process.removeAllListeners('unhandledRejection');
  process.on('unhandledRejection', (reason) => {
    if (!(reason instanceof InjectedError)) throw reason;
  });
  // Without a listener, Node prints a warning for each one that RxDB awaits later.
  process.on('rejectionHandled', () => {});
}

/** Answers after a random delay, as expo-sqlite does, and lets a test inject a fault before any statement. */
export class FaultySqliteDriver implements SqliteDriver {
  /** Throws to make the statement fail. */
  beforeStatement: (statement: string) => unknown = () => {};
  /** While set, no statement runs, as if the process had been killed. */
  isKilled = false;

  private readonly driver: SqliteDriver;
  private readonly getFraction: () => number;

  constructor(driver: SqliteDriver, getFraction = Math.random) {
    this.driver = driver;
    this.getFraction = getFraction;
  }

  async openDatabase(fileName: string): Promise<SqliteDatabase> {
    const database = await this.driver.openDatabase(fileName);
    let isClosed = false;

    const runStatement = async <Result>(statement: string, execute: () => Promise<Result>) => {
      await this.waitRandomly();
      await this.beforeStatement(statement);
      if (this.isKilled || isClosed) throw new InjectedError('the process was killed');
      return execute();
    };
    return {
      executeScript: (script) => runStatement(script, () => database.executeScript(script)),
      executeStatement: (statement, parameters) =>
        runStatement(statement, () => database.executeStatement(statement, parameters)),
      async close() {
        isClosed = true;
        // Discards the transaction that a kill interrupted. Fails when there is none.
        await database.executeScript('ROLLBACK').catch(() => {});
        await database.close();
      },
    };
  }

  deleteDatabase(fileName: string) {
    return this.driver.deleteDatabase(fileName);
  }

  /** Makes the next statement that matches `pattern` fail, late enough for other statements to queue behind it. */
  failOnce(pattern: RegExp) {
    this.beforeStatement = async (statement) => {
      if (!pattern.test(statement)) return;
      this.beforeStatement = () => {};
      await setTimeout(20);
      throw new InjectedError('disk I/O error');
    };
  }

  private async waitRandomly() {
    const fraction = this.getFraction();
    if (fraction < 0.03) await setTimeout(fraction * 100);
    else if (fraction < 0.6) await setImmediate();
  }
}

import { getLocalValue, LOCAL_VALUES_TABLE, setLocalValue } from '../sqlite/local-values.ts';
import { openSqliteConnection } from '../sqlite/sqlite-connection.ts';
import type { SqliteDriver } from '../sqlite/sqlite-driver.ts';
import type { StoreIdentity } from '../store/open-record-store.ts';

const STATE_KEY = 'deviceState';

export interface Account {
  serverUrl: string;
  ownerId: string;
  /** New at each sign-in. A phone restored from a backup has no tokens, so it signs in and gets its own. */
  deviceId: string;
}

/** What the app resumes after a restart. */
export type DeviceMode =
  | { name: 'signed_out' | 'without_account'; account?: undefined }
  | { name: 'erasing'; account?: undefined; identity: StoreIdentity }
  | { name: 'migration_offered' | 'migrating' | 'signed_in' | 'account_deleted'; account: Account };

/** Stored in SQLite rather than the keychain, whose items survive an uninstall on iOS. */
export interface DeviceState {
  mode: DeviceMode;
  /** Null selects the build's default. */
  customServerUrl: string | null;
  /** The device id of the data without an account. Null while there is no such data. */
  localDeviceId: string | null;
}

export interface DeviceStateStore {
  getState(): DeviceState;
  saveState(changes: Partial<DeviceState>): Promise<void>;
  close(): Promise<void>;
}

const INITIAL_STATE: DeviceState = { mode: { name: 'signed_out' }, customServerUrl: null, localDeviceId: null };

export async function openDeviceStateStore(driver: SqliteDriver): Promise<DeviceStateStore> {
  const connection = await openSqliteConnection(driver, 'device.db', [LOCAL_VALUES_TABLE]);
  let state = (await getLocalValue<DeviceState>(connection, STATE_KEY)) ?? INITIAL_STATE;
  return {
    getState: () => state,
    async saveState(changes) {
      await setLocalValue(connection, STATE_KEY, { ...state, ...changes });
      state = { ...state, ...changes };
    },
    close: () => connection.close(),
  };
}

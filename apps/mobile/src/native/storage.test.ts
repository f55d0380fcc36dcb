import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from './keychain.ts';
import { sqliteDriver } from './sqlite-driver.ts';

const mockDatabase = { execAsync: jest.fn(), prepareAsync: jest.fn(), closeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => mockDatabase),
  deleteDatabaseAsync: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  const passwordsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: jest.fn(
      async ({ service }) => passwordsByService.has(service) && { password: passwordsByService.get(service) },
    ),
    setGenericPassword: jest.fn(async (_username, password, { service }) => {
      passwordsByService.set(service, password);
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => passwordsByService.delete(service)),
  };
});

afterEach(() => jest.clearAllMocks());

describe('keychain', () => {
  test('a stored secret is read back', async () => {
    await keychain.setSecret('secret');

    expect(await keychain.getSecret()).toBe('secret');
  });

  test('a removed secret reads as null', async () => {
    await keychain.setSecret('secret');

    await keychain.removeSecret();

    expect(await keychain.getSecret()).toBeNull();
  });

  test('a secret is stored for this device only', async () => {
    await keychain.setSecret('secret');

    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  test('a write that resolves with false rejects', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(keychain.setSecret('secret')).rejects.toThrow('the keychain refused');
  });

  test('a failed read rejects rather than reading as empty', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

    await expect(keychain.getSecret()).rejects.toThrow('locked');
  });
});

describe('sqliteDriver', () => {
  const statement = {
    executeAsync: jest.fn(async ([value]) => ({ getAllAsync: async () => [{ value }] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  mockDatabase.prepareAsync.mockResolvedValue(statement);

  test("a transaction runs on the database's one private connection", async () => {
    const database = await sqliteDriver.openDatabase('account.db');

    await database.executeScript('BEGIN');
    await database.executeScript('COMMIT');

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['account.db', { useNewConnection: true }]]);
    expect(mockDatabase.execAsync.mock.calls).toEqual([['BEGIN'], ['COMMIT']]);
  });

  test('a statement returns the rows for its parameters', async () => {
    const database = await sqliteDriver.openDatabase('account.db');

    expect(await database.executeStatement('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
  });

  test('a failed statement rejects with the error of its run rather than that of finalizing', async () => {
    statement.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
    statement.finalizeAsync.mockRejectedValueOnce(new Error('finalize failed'));
    const database = await sqliteDriver.openDatabase('account.db');

    await expect(database.executeStatement('SELECT 1', [])).rejects.toThrow('database or disk is full');
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test('close closes the connection', async () => {
    const database = await sqliteDriver.openDatabase('account.db');

    await database.close();

    expect(mockDatabase.closeAsync).toHaveBeenCalled();
  });

  test('deleteDatabase deletes the file', async () => {
    await sqliteDriver.deleteDatabase('account.db');

    expect(deleteDatabaseAsync).toHaveBeenCalledWith('account.db');
  });
});

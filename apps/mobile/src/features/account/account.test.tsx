import { act, screen, waitFor } from '@testing-library/react-native';
import { addTextAttachment } from '@tracker/client';
import { insertIssue } from '@tracker/client/test';

import { createTestDevice, renderApp, type TestDevice, writeOnDevice } from '../../../test/render-app.tsx';
import {
  findButton,
  openIssue,
  openTab,
  pressButton,
  queryButton,
  setOnline,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

let device: TestDevice;
let ownerId: string;

// The account has a second device, and an issue whose attachment file is on this one.
beforeEach(async () => {
  device = createTestDevice();
  const tablet = createTestDevice(device.server);
  tablet.services.deviceName = 'Lost tablet';
  await writeOnDevice(tablet);
  await renderApp(async (store) => {
    ownerId = store.ownerId;
    const { id } = await insertIssue(store, { title: 'Crash' });
    await addTextAttachment(store, device.services.fileStore, id, { fileName: 'crash.log', text: 'TypeError' });
  }, device);
  await openTab('Settings');
});

describe('Devices', () => {
  test('each device is listed with its last use', async () => {
    await pressButton('Devices');

    for (const text of ['Test phone', 'This device', 'Lost tablet', /^Last used /])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("signing a device out revokes that device's tokens", async () => {
    await pressButton('Devices');

    await pressButton('Sign out Lost tablet');
    await pressButton('Sign out');

    await waitUntilAbsent('Sign out Lost tablet');
    expect(device.server.authApi.validRefreshTokens.size).toBe(1);
    expect(screen.getByText('This device')).toBeOnTheScreen();
  });

  test('a list that failed to load can be retried', async () => {
    await setOnline(device, false);
    await pressButton('Devices');
    await screen.findByText("Couldn't load your devices");
    await setOnline(device, true);

    await pressButton('Try again');

    expect(await screen.findByText('Lost tablet')).toBeOnTheScreen();
  });

  test('a revoked device is not offered its copy', async () => {
    device.server.authApi.revokeSessions();

    await setOnline(device, true);

    await findButton('Sign in');
    expect(queryButton('Keep it without an account')).toBeNull();
  });
});

describe('Delete account', () => {
  beforeEach(() => pressButton('Delete account'));

  test('"Back up first" shares a backup', async () => {
    await pressButton('Back up first');

    await waitFor(() => expect(device.services.shareFile).toHaveBeenCalledWith(expect.any(String), 'application/zip'));
  });

  test('confirming removes the account everywhere', async () => {
    await pressButton('Delete my account');
    await pressButton('Delete');

    await findButton('Use without an account');
    expect([...device.server.authApi.deletedOwnerIds]).toEqual([ownerId]);
    await waitFor(() => expect(device.services.fileStore.getUris()).toEqual([]));
  });

  test('offline, nothing is erased', async () => {
    await setOnline(device, false);

    await pressButton('Delete my account');
    await pressButton('Delete');

    expect(await screen.findByText("Couldn't delete your account")).toBeOnTheScreen();
    expect(device.services.fileStore.getUris()).toHaveLength(1);
  });
});

describe('after another device deleted the account', () => {
  beforeEach(async () => {
    device.server.authApi.deleteAccount(ownerId);
    await setOnline(device, true);
  });

  test('the copy can be kept without an account', async () => {
    await pressButton('Keep it without an account');

    await openIssue('Crash');
    expect(await findButton('crash.log, 9 bytes')).toBeOnTheScreen();
  });

  test('erasing the copy discards a share that is waiting', async () => {
    const { fileStore, incomingShares$ } = device.services;
    await findButton('Erase this copy');
    await act(async () => incomingShares$.next({ text: 'Private report', files: [] }));
    await waitFor(() => expect(fileStore.getUris()).toContain('file:///documents/captures.json'));

    await pressButton('Erase this copy');
    await pressButton('Erase');

    await waitFor(() => expect(fileStore.getUris()).toEqual([]));
  });

  test('the copy can be erased', async () => {
    await pressButton('Erase this copy');
    await pressButton('Erase');

    await findButton('Use without an account');
    await waitFor(() => expect(device.services.fileStore.getUris()).toEqual([]));
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { addTextAttachment, saveDraft } from '@tracker/client';
import { insertIssue, VALID_CODE } from '@tracker/client/test';

import { createTestDevice, renderApp, type TestDevice } from '../../../test/render-app.tsx';
import { enterText, findButton, openIssue, openTab, pressButton, setOnline } from '../../../test/user-actions.ts';

let device: TestDevice;

// The device is offline, with one draft, one attachment file and one project that the server has not seen.
beforeEach(async () => {
  device = createTestDevice();
  await renderApp(async (store) => {
    const issue = await insertIssue(store, { title: 'Crash' });
    await addTextAttachment(store, device.services.fileStore, issue.id, { fileName: 'crash.log', text: 'TypeError' });
    await saveDraft(store, { kind: 'journal-entry' }, { body: 'Typed' });
  }, device);
  await setOnline(device, false);
  await pressButton('New project');
  await enterText('Name', 'Unsynced');
  await pressButton('Save');
  await findButton('Unsynced');
});

async function startSignOut(...alertButtonNames: string[]) {
  await openTab('Settings');
  await pressButton('Sign out');
  for (const name of alertButtonNames) await pressButton(name);
}

async function signInAs(email: string) {
  await pressButton('Sign in');
  await setOnline(device, true);
  await enterText('E-mail address', email);
  await pressButton('Send code');
  await enterText('Code', VALID_CODE);
  await pressButton('Continue');
}

describe('signing out', () => {
  beforeEach(() => startSignOut('Sign out'));

  test('a pending change is there at the next sign-in', async () => {
    await signInAs('developer@example.com');

    expect(await findButton('Unsynced')).toBeOnTheScreen();
  });

  test('another account sees none of the kept data', async () => {
    await signInAs('other@example.com');

    expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
  });

  test("an attachment file survives the erasure of another account's data", async () => {
    await signInAs('other@example.com');
    await startSignOut('Sign out and erase…', 'Erase');

    await signInAs('developer@example.com');
    await openIssue('Crash');

    expect(await findButton('crash.log, 9 bytes')).toBeOnTheScreen();
  });
});

describe('erasing', () => {
  beforeEach(() => startSignOut('Sign out and erase…'));

  test('the confirmation counts what exists only on this device', async () => {
    expect(await screen.findByText(/1 draft, 1 pending change and 1 attachment file\./)).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    await pressButton('Cancel');
    await openIssue('Crash');

    expect(await findButton('crash.log, 9 bytes')).toBeOnTheScreen();
  });

  test('the attachment files are removed', async () => {
    await pressButton('Erase');
    await findButton('Sign in');

    await waitFor(() => expect(device.services.fileStore.getUris()).toEqual([]));
  });

  test('only synced records return at the next sign-in', async () => {
    await pressButton('Erase');

    await signInAs('developer@example.com');
    await findButton('New project');
    await setOnline(device, true);

    expect(await findButton('Tidepool')).toBeOnTheScreen();
    expect(screen.queryByText('Unsynced')).toBeNull();
  });
});

describe('a refused refresh', () => {
  beforeEach(async () => {
    device.server.authApi.revokeSessions();
    await setOnline(device, true);
  });

  test('the app returns to Sign-in with the reason', async () => {
    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });

  test('a pending change is there at the next sign-in', async () => {
    await signInAs('developer@example.com');

    expect(await findButton('Unsynced')).toBeOnTheScreen();
  });
});

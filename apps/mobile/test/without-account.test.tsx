import { act, screen } from '@testing-library/react-native';

import { createTestDevice, launchApp, type TestDevice } from './render-app.tsx';
import { requestCode, submitCode } from './sign-in-actions.ts';
import { enterText, findButton, openTab, pressButton, queryButton, saveForm, setOnline } from './user-actions.ts';

let device: TestDevice;
let requestSpies: jest.SpyInstance[];

// The user has created a project without an account, and is in Settings.
beforeEach(async () => {
  device = createTestDevice();
  requestSpies = [
    jest.spyOn(device.services, 'fetch'),
    jest.spyOn(device.services, 'createAuthApi'),
    jest.spyOn(globalThis, 'fetch'),
  ];
  await launchApp(device);
  await pressButton('Use without an account');
  await pressButton('New project');
  await enterText('Name', 'Local project');
  await saveForm();
  await openTab('Settings');
});

afterEach(() => requestSpies.forEach((spy) => spy.mockRestore()));

test('no sync trigger sends a request', async () => {
  await setOnline(device, true);
  await act(async () => device.services.isForeground$.next(true));
  // Longer than the delay between a write and its sync.
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  for (const spy of requestSpies) expect(spy).not.toHaveBeenCalled();
});

test('Settings offers nothing that needs a server', async () => {
  await findButton('Sign in to sync');

  expect(['Sync now', 'Devices', 'Delete account'].filter(queryButton)).toEqual([]);
});

test('"Erase all data" leaves no project', async () => {
  await pressButton('Erase all data');
  await pressButton('Erase');

  await pressButton('Use without an account');
  expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
});

test('going back from Sign-in keeps the data', async () => {
  await pressButton('Sign in to sync');

  await pressButton('Use without an account');

  expect(await findButton('Local project')).toBeOnTheScreen();
});

describe('signing in', () => {
  beforeEach(async () => {
    await pressButton('Sign in to sync');
    await requestCode();
    await submitCode();
    await screen.findByText('1 project');
  });

  test('"Add to my account" brings the project', async () => {
    await pressButton('Add to my account');

    expect(await findButton('Local project')).toBeOnTheScreen();
  });

  test('after "Not now" the project can be added from Settings', async () => {
    await pressButton('Not now');
    await screen.findByText('No projects yet — create your first');
    await openTab('Settings');

    await pressButton("Add this device's earlier data");
    await pressButton('Add');

    expect(await findButton('Local project')).toBeOnTheScreen();
  });

  test('a failed migration can be tried again', async () => {
    jest.spyOn(device.services.fileStore, 'listFileNames').mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Add to my account');
    await screen.findByText("Couldn't add everything");

    await pressButton('Add to my account');

    expect(await findButton('Local project')).toBeOnTheScreen();
  });
});

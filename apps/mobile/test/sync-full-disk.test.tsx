import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp } from './render-app.tsx';
import { enterText, findButton, pressButton } from './user-actions.ts';

const DESCRIPTION = 'x'.repeat(90_000);

/** Makes SQLite itself fail with SQLITE_FULL, by limiting the account's database to its current size. */
async function saveProjectOnFullDisk() {
  const device = createTestDevice();
  const openDatabase = jest.spyOn(device.services.sqlite, 'openDatabase');
  await renderApp(undefined, device);
  const database = await openDatabase.mock.results.at(-1)?.value;
  await database.executeScript('PRAGMA max_page_count = 1');

  await pressButton('New project');
  await enterText('Name', 'Tidepool');
  await enterText('Description', DESCRIPTION);
  await pressButton('Save');
  return database;
}

test('a save on a full disk says that space is missing', async () => {
  await saveProjectOnFullDisk();

  expect(await screen.findByText(/^Not enough space/)).toBeOnTheScreen();
});

test("a save on a full disk keeps the form's input", async () => {
  await saveProjectOnFullDisk();

  await pressButton('OK');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

test('the same form saves once there is space', async () => {
  const database = await saveProjectOnFullDisk();
  await pressButton('OK');
  await database.executeScript('PRAGMA max_page_count = 100000');

  await pressButton('Save');

  expect(await findButton('Tidepool')).toBeOnTheScreen();
});

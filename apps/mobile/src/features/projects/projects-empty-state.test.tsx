import { screen } from '@testing-library/react-native';

import { createTestDevice, launchApp, renderApp } from '../../../test/render-app.tsx';
import { requestCode, submitCode } from '../../../test/sign-in-actions.ts';
import { findButton, pressButton } from '../../../test/user-actions.ts';

test.each([
  ['Import issues', 'Choose a file'],
  ['Start from a backup', 'Restore a backup'],
])('an empty account offers "%s"', async (rowTitle, expectedButton) => {
  await renderApp();

  await pressButton(rowTitle);

  expect(await findButton(expectedButton)).toBeOnTheScreen();
});

test('a new device reports no projects only after its first sync', async () => {
  const device = createTestDevice();
  const connection = Promise.withResolvers<void>();
  device.services.fetch = (url, request) => connection.promise.then(() => device.server.fetch(url, request));
  device.services.isForeground$.next(true);
  await launchApp(device);
  await requestCode();
  await submitCode();
  await screen.findByText('Looking for your projects…');

  connection.resolve();

  expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
});

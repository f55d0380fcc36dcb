import { act, screen } from '@testing-library/react-native';
import { insertRecord, insertVersion } from '@tracker/client/test';

import { relaunchApp, renderApp } from '../../../test/render-app.tsx';
import { enterText, openVersion, pressButton } from '../../../test/user-actions.ts';

async function typeTodo(title: string) {
  const device = await renderApp(async (store) => {
    const { id: projectId } = await insertRecord(store, 'projects', { name: 'Tidepool' });
    await insertVersion(store, { projectId, label: '1.0' });
  });
  await openVersion('Tidepool', '1.0');
  await enterText('Add a to-do', title);
  return device;
}

test('a second press of Return adds no second issue', async () => {
  await typeTodo('Write the guide');
  const { onSubmitEditing } = screen.getByLabelText('Add a to-do').props;

  await act(() => Promise.all([onSubmitEditing(), onSubmitEditing()]));

  expect(await screen.findAllByText('Write the guide')).toHaveLength(1);
});

test('a title over 120 characters is refused', async () => {
  await typeTodo('x'.repeat(121));

  await pressButton('Add to-do');

  expect(await screen.findByText('Too long: use at most 120 characters')).toBeOnTheScreen();
});

test('a typed title survives a killed process', async () => {
  const device = await typeTodo('Write the guide');
  await act(async () => device.services.isForeground$.next(false));

  await relaunchApp(device);

  await openVersion('Tidepool', '1.0');
  expect(await screen.findByDisplayValue('Write the guide')).toBeOnTheScreen();
});

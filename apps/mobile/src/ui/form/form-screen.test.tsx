import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteRecord, updateProject } from '@tracker/client';
import { insertRecord } from '@tracker/client/test';

import { renderApp, type TestDevice } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  pressButton,
  runRowAction,
  saveForm,
  waitUntilAbsent,
  writeRemotely,
} from '../../../test/user-actions.ts';

async function openProjectEditor() {
  const device = await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));
  await runRowAction('Tidepool', 'Edit');
  await screen.findByLabelText('Name');
  return device;
}

function waitUntilPulled({ services }: TestDevice, text: string) {
  return waitFor(async () => expect(await services.sqlite.hasRecordWithText(text)).toBe(true));
}

test.each([
  ['Required', 'Name', '   '],
  ['Too long: use at most 80 characters', 'Name', 'x'.repeat(81)],
])('Save shows the error "%s"', async (expectedMessage, fieldLabel, text) => {
  await openProjectEditor();

  await enterText(fieldLabel, text);
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a second tap on Save creates no second record', async () => {
  await renderApp();
  await pressButton('New project');
  await enterText('Name', 'Tidepool');
  const { onClick } = (await findButton('Save')).props;

  await act(async () => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await waitUntilAbsent('Save');

  expect(await screen.findAllByText('Tidepool')).toHaveLength(1);
});

describe('Cancel', () => {
  beforeEach(openProjectEditor);

  test('closes an unedited form without a question', async () => {
    await pressButton('Cancel');

    expect(await findButton('Tidepool')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await enterText('Name', 'Typed');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Typed');
  });

  test('"Discard" closes the form without saving', async () => {
    await enterText('Name', 'Typed');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await findButton('Tidepool')).toBeOnTheScreen();
  });
});

describe('during a remote edit', () => {
  beforeEach(async () => {
    const device = await openProjectEditor();
    await enterText('Name', 'Typed');
    await writeRemotely(device, (store) =>
      updateProject(store, device.fixture.id, { name: 'Remote name', description: 'Remote description' }),
    );
    await waitUntilPulled(device, 'Remote name');
  });

  test('the form keeps the typed text', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed');
  });

  test('Save writes only the edited field', async () => {
    await saveForm();

    expect(await findButton('Typed')).toHaveTextContent(/Remote description/);
  });
});

test('a failed save keeps the typed text', async () => {
  const device = await openProjectEditor();
  await enterText('Name', 'Typed');
  await writeRemotely(device, async (store) => {
    await updateProject(store, device.fixture.id, { name: 'Deleted remotely' });
    await deleteRecord(store, 'projects', device.fixture.id);
  });
  await waitUntilPulled(device, 'Deleted remotely');

  await pressButton('Save');
  await screen.findByText("Couldn't save");
  await pressButton('OK');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Typed');
});

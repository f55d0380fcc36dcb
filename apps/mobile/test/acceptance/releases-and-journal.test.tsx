import { screen } from '@testing-library/react-native';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { createTestDevice, renderApp } from '../render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  openTab,
  openVersion,
  pressButton,
  saveForm,
  setOnline,
  setSwitch,
} from '../user-actions.ts';

describe('6. Releasing with open issues', () => {
  test('the warning lists the open issue', async () => {
    await renderApp(async (store) => {
      const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
      await insertIssue(store, { projectId, versionId, title: 'Crash on launch' });
    });
    await openVersion('Tidepool', '1.0');
    await pressButton('Edit version');

    await chooseOption('Released');
    await pressButton('Save');

    expect(await screen.findByText('1.0 has 1 open issue')).toBeOnTheScreen();
    expect(await screen.findByText('Crash on launch')).toBeOnTheScreen();
  });
});

describe('9. Offline sync', () => {
  async function writeEntryOffline() {
    const device = await renderApp();
    await setOnline(device, false);
    await openTab('Journal');
    await pressButton('New journal entry');
    await enterText('Title', 'Written on a train');
    await saveForm();
    await openTab('Settings');
    return device;
  }

  test('an entry that was written offline is pending', async () => {
    await writeEntryOffline();

    expect(await screen.findByText('Offline — 1 change pending')).toBeOnTheScreen();
  });

  test('the entry reaches a second device after going online', async () => {
    const device = await writeEntryOffline();

    await setOnline(device, true);
    await screen.findByText('Up to date');
    await screen.unmount();
    await renderApp(undefined, createTestDevice(device.server));
    await openTab('Journal');

    expect(await findButton('Written on a train')).toBeOnTheScreen();
  });
});

describe('10. Hiding a feature', () => {
  beforeEach(async () => {
    await renderApp((store) => insertRecord(store, 'journal_entries', { title: 'Pricing notes' }));
    await openTab('Settings');
    await setSwitch('Journal', false);
  });

  test('switching Journal off removes its tab', () => {
    expect(screen.queryByLabelText('Journal tab')).toBeNull();
  });

  test('switching Journal back on shows the earlier entries', async () => {
    await setSwitch('Journal', true);
    await openTab('Journal');

    expect(await findButton('Pricing notes')).toBeOnTheScreen();
  });
});

describe('11. Deleting a project', () => {
  beforeEach(async () => {
    await renderApp(async (store) => {
      const { projectId, id: issueId } = await insertIssue(store);
      await insertRecord(store, 'journal_entries', { title: 'Pricing notes', projectId, issueId });
    });
    await pressButton('Tidepool');
    await pressButton('Edit project');
    await pressButton('Delete project');
    await pressButton('Delete');
    await screen.findByText('No projects yet — create your first');
  });

  test('its issues are gone from the Issues list', async () => {
    await openTab('Issues');

    expect(await screen.findByText('No open issues')).toBeOnTheScreen();
  });

  test('a linked journal entry remains without its links', async () => {
    await openTab('Journal');
    await pressButton('Pricing notes');

    expect(await findButton('Project, None')).toBeOnTheScreen();
    expect(await findButton('Issue, None')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { setFeatureEnabled } from '@tracker/client';
import { createPickedFile, insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp, type TestDevice } from '../../../test/render-app.tsx';
import {
  findButton,
  openTab,
  pickOption,
  pressButton,
  queryButton,
  saveForm,
  toggleCheckbox,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

function offerFile({ services }: TestDevice, fileName: string, content: string | Uint8Array) {
  const file = createPickedFile(services.fileStore, { fileName });
  services.fileStore.contentsByUri.set(file.uri, Uint8Array.from(Buffer.from(content)));
  services.pickFiles.mockResolvedValueOnce([file]);
}

async function getSharedFile({ services }: TestDevice) {
  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  await findButton('Back up everything');
  return Buffer.from(services.fileStore.getContent(services.shareFile.mock.calls[0][0]));
}

describe('issue import', () => {
  async function chooseIssueFile(content: string, { fileName = 'Backlog.csv', hasVersions = true } = {}) {
    const device = await renderApp(async (store) => {
      await insertRecord(store, 'projects', { name: 'Tidepool' });
      await setFeatureEnabled(store, 'versions', hasVersions);
    });
    offerFile(device, fileName, content);
    await openTab('Settings');
    await pressButton('Import issues');
    await pressButton('Choose a file');
  }

  test('the preview lists a skipped row with its reason', async () => {
    await chooseIssueFile('Title,Status\nCrash,Open\n,Open\n');

    expect(await screen.findByText('Row 3: no title')).toBeOnTheScreen();
  });

  test('the preview names the columns that are left out', async () => {
    await chooseIssueFile('Title,Steps,Device\nCrash,Open the app,Pixel\n');

    expect(await screen.findByText('Left out: Steps, Device')).toBeOnTheScreen();
  });

  test.each([
    ['A new project', 'Backlog'],
    ['Tidepool', 'Tidepool'],
  ])('importing into "%s" fills the project %s', async (choice, projectName) => {
    await chooseIssueFile('Title\nCrash\nDark icon\n');
    await pickOption('Import into', choice);

    await pressButton('Import 2 issues');

    await screen.findByText('Imported 2 issues');
    await openTab('Projects');
    expect(await findButton(`${projectName}, 2 open`)).toBeOnTheScreen();
  });

  test('a column that the user maps to the title makes the file importable', async () => {
    await chooseIssueFile('Résumé,État\nPlantage,Ouvert\n');
    await screen.findByText('Choose the column that holds the title.');

    await pressButton('Columns, statuses and dates');
    await pickOption('Résumé', 'Title');
    await pressButton('Show preview');

    expect(await findButton('Import 1 issue')).toBeOnTheScreen();
  });

  test('the preview follows a status that the user maps', async () => {
    await chooseIssueFile('Title,Status\nCrash,Recette\n');

    await pressButton('Columns, statuses and dates');
    await pickOption('Recette', 'Testing');
    await pressButton('Show preview');

    expect(await screen.findByText('#1 · Testing')).toBeOnTheScreen();
  });

  test("a GitHub export suggests the repository's name for the project", async () => {
    const issue = { title: 'Crash', url: 'https://github.com/example/logsift/issues/7' };

    await chooseIssueFile(JSON.stringify([issue]), { fileName: 'issues.json' });

    expect(await screen.findByLabelText('Project name')).toHaveDisplayValue('logsift');
  });

  describe('while versions are off', () => {
    beforeEach(() => chooseIssueFile('Title,Milestone\nCrash,1.5\n', { hasVersions: false }));

    test('the preview shows no version', async () => {
      await findButton('Import 1 issue');

      expect(screen.queryByText(/version|1\.5/i)).toBeNull();
    });

    test('the mapping has no version column', async () => {
      await pressButton('Columns, statuses and dates');
      await findButton('Title');

      expect(queryButton('Milestone')).toBeNull();
    });
  });

  test('an unreadable file is refused with its cause', async () => {
    await chooseIssueFile('[{"title": "Cra', { fileName: 'issues.json' });

    expect(await screen.findByText(/^This isn't valid JSON, or it is cut off/)).toBeOnTheScreen();
  });

  test('undo removes the imported project', async () => {
    await chooseIssueFile('Title\nCrash\n');
    await pressButton('Import 1 issue');

    await pressButton('Undo import');
    await pressButton('Remove issues');

    await screen.findByText('Removed 1 issue');
    await openTab('Projects');
    expect(queryButton('Backlog')).toBeNull();
  });

  test('the GitHub command that is copied asks for closed issues too', async () => {
    const { services } = await renderApp();
    await openTab('Settings');
    await pressButton('Import issues');

    await pressButton('Copy command');

    expect(await services.clipboard.getText()).toMatch(/^gh issue list --state all --limit 50000 /);
  });
});

describe('dependency import', () => {
  const MANIFEST = '{"dependencies": {"expo": "58.1.4"}, "devDependencies": {"jest": "30"}}';

  async function openDependencyImport() {
    const device = await renderApp((store) => insertRecord(store, 'projects', { name: 'Tidepool' }));
    await pressButton('Tidepool');
    await pressButton('Import dependencies');
    return device;
  }

  test('a pasted manifest leaves development entries unticked', async () => {
    const { services } = await openDependencyImport();
    await services.clipboard.setText(MANIFEST);

    await pressButton('package.json');

    expect(await screen.findByRole('checkbox', { name: /^jest/ })).not.toBeChecked();
  });

  test('Undo brings back a removed dependency', async () => {
    const device = await renderApp(async (store) => {
      const { id: projectId } = await insertRecord(store, 'projects', { name: 'Tidepool' });
      await insertRecord(store, 'dependencies', { projectId, name: 'moment' });
    });
    offerFile(device, 'package.json', MANIFEST);
    await pressButton('Tidepool');
    await pressButton('Import dependencies');
    await pressButton('Choose a file');
    await toggleCheckbox('moment');
    await saveForm();
    await waitUntilAbsent('moment');

    await pressButton('Undo');

    expect(await findButton('moment')).toBeOnTheScreen();
  });

  test('saving a picked manifest adds only the ticked entries', async () => {
    offerFile(await openDependencyImport(), 'package.json', MANIFEST);
    await pressButton('Choose a file');

    await saveForm();

    expect(await findButton('expo')).toBeOnTheScreen();
    expect(queryButton('jest')).toBeNull();
  });
});

describe('backup and export', () => {
  async function openBackupScreen(insertFixture?: Parameters<typeof renderApp>[0]) {
    const device = await renderApp(insertFixture);
    await openTab('Settings');
    await pressButton('Backup and export');
    return device;
  }

  test('a shared backup restores into another account', async () => {
    const firstDevice = await openBackupScreen((store) => insertIssue(store, { title: 'Crash on launch' }));
    await pressButton('Back up everything');
    const archive = await getSharedFile(firstDevice);
    await screen.unmount();
    offerFile(await openBackupScreen(), 'backup.zip', archive);

    await pressButton('Restore a backup');

    await screen.findByText('Backup restored');
    await pressButton('OK');
    await openTab('Issues');
    expect(await findButton('Crash on launch')).toBeOnTheScreen();
  });

  test('a file that is not a backup is refused with its cause', async () => {
    offerFile(await openBackupScreen(), 'notes.txt', 'Not an archive');

    await pressButton('Restore a backup');

    expect(await screen.findByText(/is not a ZIP file\. Nothing was changed\.$/)).toBeOnTheScreen();
  });

  test('Stop is acknowledged before the task has ended', async () => {
    const { services } = await openBackupScreen();
    const pickedFiles = Promise.withResolvers<never[]>();
    services.pickFiles.mockReturnValueOnce(pickedFiles.promise);
    await pressButton('Restore a backup');

    await pressButton('Stop');

    expect(await screen.findByRole('progressbar', { name: 'Stopping…' })).toBeOnTheScreen();
  });

  test("a project's issues are shared as CSV", async () => {
    const device = await openBackupScreen((store) => insertIssue(store, { title: 'Crash on launch' }));

    await pressButton('Tidepool');

    expect(String(await getSharedFile(device))).toContain('"1","Crash on launch","Bug"');
  });

  test('the journal is shared as Markdown', async () => {
    const device = await openBackupScreen((store) =>
      insertRecord(store, 'journal_entries', { title: 'Pricing', writtenOn: '2027-01-07' }),
    );

    await pressButton('Journal');

    expect(String(await getSharedFile(device))).toContain('## 2027-01-07 Pricing');
  });
});

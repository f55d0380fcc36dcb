import { act, screen } from '@testing-library/react-native';
import { createJournalEntry, type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';

import { relaunchApp, renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  findTexts,
  openTab,
  openVersion,
  pickDate,
  pickOption,
  pressButton,
  queryButton,
  saveForm,
  setSwitch,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';
import { formatMonth } from '../../ui/format.ts';

async function insertLinkTargets(store: RecordStore) {
  const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
  const { id: issueId } = await insertIssue(store, { projectId, title: 'Crash on launch' });
  await insertRecord(store, 'projects', { name: 'logsift' });
  return { projectId, versionId, issueId };
}

async function openJournal(insertFixture?: (store: RecordStore) => Promise<unknown>) {
  await renderApp(insertFixture);
  await openTab('Journal');
}

test('an empty journal reads "Start your journal"', async () => {
  await openJournal();

  expect(await screen.findByText('Start your journal')).toBeOnTheScreen();
});

describe('Journal list', () => {
  beforeEach(async () => {
    await openJournal(async (store) => {
      const { projectId } = await insertLinkTargets(store);
      await createJournalEntry(store, { title: 'Newer', writtenOn: '2027-01-06', projectId });
      await createJournalEntry(store, { title: 'Older', body: '\nA one-time price\nfits.', writtenOn: '2026-12-09' });
    });
    await findButton('Older');
  });

  test('entries are newest first under their months', async () => {
    expect(await findTexts(/^(Newer|Older|.* 202\d)$/)).toEqual([
      formatMonth('2027-01-06'),
      'Newer',
      formatMonth('2026-12-09'),
      'Older',
    ]);
  });

  test('a row shows the first line of the body', () => {
    expect(screen.getByText('A one-time price')).toBeOnTheScreen();
  });

  test('the search matches the body', async () => {
    await enterText('Search journal', 'PRICE');
    await waitUntilAbsent('Newer');

    expect(queryButton('Older')).toBeOnTheScreen();
  });

  test("the project filter keeps that project's entries", async () => {
    await pickOption('Project filter', 'Tidepool');
    await waitUntilAbsent('Older');

    expect(queryButton('Newer')).toBeOnTheScreen();
  });

  test('"Clear filters" ends a search without matches', async () => {
    await enterText('Search journal', 'zebra');

    await pressButton('Clear filters');

    expect(await findButton('Newer')).toBeOnTheScreen();
  });

  test('an edited date moves the entry to its month', async () => {
    await pressButton('Older');
    await pickDate('Date', '2020-03-02');
    await saveForm();

    expect(await screen.findByText(formatMonth('2020-03-02'))).toBeOnTheScreen();
  });

  test('deleting removes only that entry', async () => {
    await pressButton('Older');
    await pressButton('Delete journal entry');
    await pressButton('Delete');

    expect(await findTexts(/^(Newer|Older)$/)).toEqual(['Newer']);
  });
});

describe('a new entry', () => {
  beforeEach(async () => {
    await openJournal(insertLinkTargets);
    await pressButton('New journal entry');
  });

  test('is not saved while empty', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Write a title or some text')).toBeOnTheScreen();
  });

  test.each([
    ['Version', '1.0'],
    ['Issue', 'Crash on launch'],
  ])('gets its project from the field %s', async (fieldLabel, optionName) => {
    await pickOption(fieldLabel, optionName);

    expect(await findButton('Project, Tidepool')).toBeOnTheScreen();
  });

  test('loses its issue when another project is chosen', async () => {
    await pickOption('Issue', 'Crash on launch');
    await findButton('Issue, #1 Crash on launch');

    await pickOption('Project', 'logsift');

    expect(await findButton('Issue, None')).toBeOnTheScreen();
  });
});

test('the issue picker finds an issue beyond its first page', async () => {
  await openJournal(async (store) => {
    const { projectId } = await insertIssue(store, { title: 'Oldest issue' });
    for (let index = 0; index < 60; index++) await insertIssue(store, { projectId });
  });
  await pressButton('New journal entry');

  await pressButton('Issue');
  await enterText('Search', 'oldest');
  await chooseOption('Oldest issue');

  expect(await findButton('Issue, #1 Oldest issue')).toBeOnTheScreen();
});

test('saving keeps the version link while versions are off', async () => {
  await openJournal(async (store) => {
    const { versionId } = await insertLinkTargets(store);
    await createJournalEntry(store, { title: 'Retrospective', versionId });
    await setFeatureEnabled(store, 'versions', false);
  });

  await pressButton(/^Retrospective, .*Tidepool$/);
  await enterText('Title', 'Edited');
  await saveForm();
  await openTab('Settings');
  await setSwitch('Versions/Builds', true);
  await openTab('Journal');

  expect(await findButton(/^Edited, .*Tidepool, 1\.0$/)).toBeOnTheScreen();
});

test.each([
  ['Project Detail', () => pressButton('Tidepool'), /^Notes, /],
  ['Version Detail', () => openVersion('Tidepool', '1.0'), /^Notes, .*, 1\.0$/],
])('an entry that is added on %s is linked there', async (_screenName, openScreen, expectedRowName) => {
  await renderApp(insertLinkTargets);
  await openScreen();

  await pressButton('Add journal entry');
  await enterText('Title', 'Notes');
  await saveForm();

  expect(await findButton(expectedRowName)).toBeOnTheScreen();
});

test('"See all" lists every entry of a project', async () => {
  await renderApp(async (store) => {
    const { projectId } = await insertLinkTargets(store);
    for (let day = 1; day <= 6; day++)
      await createJournalEntry(store, { projectId, title: `Day ${day}`, writtenOn: `2027-01-0${day}` });
  });
  await pressButton('Tidepool');

  await pressButton('See all journal entries');

  expect(await findButton('Day 1')).toBeOnTheScreen();
});

describe('a draft', () => {
  async function typeEntry() {
    const device = await renderApp();
    await openTab('Journal');
    await pressButton('New journal entry');
    await enterText('Entry', 'Half a thought');
    return device;
  }

  test('survives a process that is killed in the background', async () => {
    const device = await typeEntry();
    await act(async () => device.services.isForeground$.next(false));

    await relaunchApp(device);
    await openTab('Journal');
    await pressButton('New journal entry');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('survives Back', async () => {
    await typeEntry();

    await pressButton('Cancel');
    await pressButton('Keep draft');
    await pressButton('New journal entry');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

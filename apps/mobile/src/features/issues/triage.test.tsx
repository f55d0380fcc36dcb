import { screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  findTexts,
  openIssue,
  openTab,
  pickOption,
  pressButton,
  queryButton,
  saveForm,
  setSwitch,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

async function insertFixture(store: RecordStore) {
  const { projectId } = await insertVersion(store, { label: '1.0' });
  await insertIssue(store, { projectId, title: 'Slow export', labels: ['performance'] });
  await insertIssue(store, { projectId, title: 'Crash', stage: 'testing' });
}

describe('the issue editor', () => {
  beforeEach(async () => {
    await renderApp(insertFixture);
    await openIssue('Crash');
    await pressButton('Edit issue');
  });

  test('a comma separates labels', async () => {
    await enterText('Labels', 'ui, needs info');
    await saveForm();

    expect(await findTexts(/^(ui|needs info)$/)).toEqual(['ui', 'needs info']);
  });

  test("another issue's label completes the typed one", async () => {
    await enterText('Labels', 'ui, perf');

    await pressButton('Add label performance');

    expect(screen.getByLabelText('Labels')).toHaveDisplayValue('ui, performance, ');
  });

  test('a label over 50 characters is refused', async () => {
    await enterText('Labels', 'x'.repeat(51));
    await pressButton('Save');

    expect(await screen.findByText('Use at most 100 labels of up to 50 characters each')).toBeOnTheScreen();
  });

  test('"Found in" is shown on the issue', async () => {
    await pickOption('Found in', '1.0');
    await saveForm();

    expect(await screen.findByText('Found in 1.0')).toBeOnTheScreen();
  });
});

describe('the label filter', () => {
  beforeEach(async () => {
    await renderApp(insertFixture);
    await openTab('Issues');
    await pickOption('Label filter', 'performance');
    await waitUntilAbsent('Crash');
  });

  test('lists the issues with that label', async () => {
    expect(await findButton('Slow export')).toBeOnTheScreen();
  });

  test('disappears when labels are switched off', async () => {
    await openTab('Settings');
    await setSwitch('Labels', false);
    await openTab('Issues');

    expect(await findButton('Crash')).toBeOnTheScreen();
    expect(queryButton('Label filter')).toBeNull();
  });
});

describe('while labels are off', () => {
  beforeEach(async () => {
    await renderApp(async (store) => {
      await insertFixture(store);
      await setFeatureEnabled(store, 'labels', false);
    });
    await openIssue('Slow export');
    await findButton('Edit issue');
  });

  test('the issue shows none', () => {
    expect(screen.queryByText('performance')).toBeNull();
  });

  test('the editor has no field for them', async () => {
    await pressButton('Edit issue');

    await screen.findByLabelText('Title');
    expect(screen.queryByLabelText('Labels')).toBeNull();
  });

  test('saving keeps them', async () => {
    await pressButton('Edit issue');
    await enterText('Title', 'Very slow export');
    await saveForm();

    await openTab('Settings');
    await setSwitch('Labels', true);
    await openTab('Issues');

    expect(await screen.findByText('performance')).toBeOnTheScreen();
  });
});

describe('closing as a duplicate', () => {
  beforeEach(async () => {
    await renderApp(insertFixture);
    await openIssue('Crash');
    await pressButton('Close issue');
    await chooseOption('Duplicate');
  });

  test('links the two issues to each other', async () => {
    await pickOption('Duplicate of', 'Slow export');
    await saveForm();

    await pressButton('Duplicate of #1, Slow export');

    expect(await findButton('Duplicated by #2, Crash')).toBeOnTheScreen();
  });

  test('does not offer the issue itself', async () => {
    await pressButton('Duplicate of');

    await screen.findByRole('radio', { name: /^Slow export/ });
    expect(screen.queryByRole('radio', { name: /^Crash/ })).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { deleteRecord } from '@tracker/client';
import { insertIssue, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseMenuItem,
  chooseOption,
  enterText,
  findButton,
  openIssue,
  openVersion,
  pickDate,
  pressButton,
  saveForm,
  waitUntilAbsent,
  writeRemotely,
} from '../../../test/user-actions.ts';
import { formatTimestampDay } from '../../ui/format.ts';

/** Opens version 1.0, whose open issues are titled "Issue 1", "Issue 2" and so on. */
async function openVersionWithIssues(issueCount: number, nextLabel?: string) {
  const device = await renderApp(async (store) => {
    const { projectId, id: versionId } = await insertVersion(store, { label: '1.0' });
    if (nextLabel) await insertVersion(store, { projectId, label: nextLabel });
    for (let number = 1; number <= issueCount; number++)
      await insertIssue(store, { projectId, versionId, title: `Issue ${number}` });
    return { versionId };
  });
  await openVersion('Tidepool', '1.0');
  return device;
}

async function saveAsReleased() {
  await pressButton('Edit version');
  await chooseOption('Released');
  await pressButton('Save');
}

describe('Version Detail', () => {
  test('an empty to-do list reads "0 of 0"', async () => {
    await openVersionWithIssues(0);

    expect(await screen.findByText('0 of 0')).toBeOnTheScreen();
  });

  test('shows the values that were saved in Version Edit', async () => {
    await openVersionWithIssues(0);

    await pressButton('Edit version');
    await pickDate('Target date', '2099-03-02');
    await enterText('Release notes', 'Adds widgets');
    await saveForm();

    expect(await screen.findByText(/^Due .*2099/)).toBeOnTheScreen();
    expect(screen.getByText('Adds widgets')).toBeOnTheScreen();
  });

  test.each([
    ['planned', /^Overdue since .*2020/],
    ['abandoned', /^Due .*2020/],
  ] as const)('a past target date of a version that is %s matches %s', async (status, expectedPattern) => {
    await renderApp((store) => insertVersion(store, { label: '1.0', status, targetDate: '2020-03-02' }));

    await openVersion('Tidepool', '1.0');

    expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
  });

  test('the inline add row adds an issue to the to-do list', async () => {
    await openVersionWithIssues(0);

    await enterText('Add a to-do', 'Update the icon');
    await pressButton('Add to-do');

    expect(await findButton('Update the icon')).toBeOnTheScreen();
  });

  test('a long to-do list continues on its own screen', async () => {
    await openVersionWithIssues(26);

    await pressButton('See all 26 issues');
    await waitUntilAbsent('Add build');

    expect(await findButton('Issue 1')).toBeOnTheScreen();
  });

  test('deleting the version keeps its issues', async () => {
    await openVersionWithIssues(1);

    await chooseMenuItem('Version actions', 'Delete');
    await pressButton('Delete');

    expect(await findButton('Issues, 1 open')).toBeOnTheScreen();
  });

  test('says so when the version was deleted on another device', async () => {
    const device = await openVersionWithIssues(0);

    await writeRemotely(device, (store) => deleteRecord(store, 'versions', device.fixture.versionId));

    expect(await screen.findByText('This version was deleted')).toBeOnTheScreen();
  });
});

describe('releasing', () => {
  test('choosing Released shows today as the release date', async () => {
    await openVersionWithIssues(0);
    await pressButton('Edit version');

    await chooseOption('Released');

    expect(
      await findButton(`Release date, ${formatTimestampDay(new Date().toISOString(), Date.now())}`),
    ).toBeOnTheScreen();
  });

  test('a version without open issues is released without a warning', async () => {
    await openVersionWithIssues(0);

    await saveAsReleased();
    await findButton('Edit version');

    expect(await screen.findByText('Released')).toBeOnTheScreen();
  });

  test('the warning names the next version', async () => {
    await openVersionWithIssues(1, '1.5');

    await saveAsReleased();

    expect(await screen.findByText('The next version is 1.5.')).toBeOnTheScreen();
  });

  test.each([
    ['Move to next version', '0 of 0'],
    ['Release anyway', '0 of 1'],
  ])('"%s" releases the version at %s', async (buttonName, expectedProgress) => {
    await openVersionWithIssues(1, '1.5');
    await saveAsReleased();

    await pressButton(buttonName);

    expect(await screen.findByText(expectedProgress)).toBeOnTheScreen();
    expect(await screen.findByText('Released')).toBeOnTheScreen();
  });

  test('"Move to next version" creates a version when there is none', async () => {
    await openVersionWithIssues(1);
    await saveAsReleased();

    await pressButton('Move to next version');
    await pressButton('Create and move');
    await openIssue('Issue 1');

    expect(await screen.findByText('1.1')).toBeOnTheScreen();
  });

  test('going back from the warning keeps the typed text', async () => {
    await openVersionWithIssues(1);
    await pressButton('Edit version');
    await enterText('Release notes', 'Adds widgets');
    await chooseOption('Released');
    await pressButton('Save');

    await pressButton('Back to editing');

    expect(await screen.findByLabelText('Release notes')).toHaveDisplayValue('Adds widgets');
  });

  test('a duplicate label is shown beside its field after the warning', async () => {
    await openVersionWithIssues(1, '1.5');
    await pressButton('Edit version');
    await enterText('Label', '1.5');
    await chooseOption('Released');
    await pressButton('Save');

    await pressButton('Release anyway');

    expect(await screen.findByText('Label already used')).toBeOnTheScreen();
  });
});

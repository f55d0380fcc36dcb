import { screen, waitFor } from '@testing-library/react-native';
import { insertIssue, insertVersion } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import { chooseMenuItem, findTexts, openVersion, pressButton, toggleCheckbox } from '../../../test/user-actions.ts';

function renderReleases(notes: string) {
  return renderApp(async (store) => {
    const { projectId, id: versionId } = await insertVersion(store, { label: '1.10', status: 'released', notes });
    await insertVersion(store, { projectId, label: '1.9', status: 'released', notes: 'First release' });
    await insertIssue(store, {
      projectId,
      versionId,
      title: 'Crash in __init__',
      stage: 'closed',
      resolution: 'fixed',
    });
  });
}

describe("the user's own notes", () => {
  beforeEach(async () => {
    await renderReleases('Faster.');
    await openVersion('Tidepool', '1.10');
    await pressButton('Edit release notes');
  });

  test('are not replaced by a draft', async () => {
    expect(await screen.findByLabelText('Release notes')).toHaveDisplayValue('Faster.');
  });

  test('precede the draft that the user adds', async () => {
    await pressButton('Add the fixed issues');

    expect(screen.getByLabelText('Release notes')).toHaveDisplayValue(/^Faster\.\s+### Bug/);
  });
});

test.each([
  ['Copy as Markdown', '### Bug\n\n- Crash in \\_\\_init\\_\\_ (#1)'],
  ['Copy as plain text', 'Bug\n• Crash in __init__ (#1)'],
])('"%s" copies the draft', async (itemLabel, expectedText) => {
  const { services } = await renderReleases('');
  await openVersion('Tidepool', '1.10');
  await pressButton('Draft release notes');

  await chooseMenuItem('Share these notes', itemLabel);

  await waitFor(async () => expect(await services.clipboard.getText()).toBe(expectedText));
});

test.each([
  ['Share as Markdown', '**Faster**'],
  ['Share as plain text', 'Faster'],
])('"%s" shares the saved notes', async (itemLabel, expectedText) => {
  const { services } = await renderReleases('**Faster**');
  await openVersion('Tidepool', '1.10');

  await chooseMenuItem('Share release notes', itemLabel);

  expect(services.shareText).toHaveBeenCalledWith(expectedText);
});

test('a checklist in the notes toggles on tap', async () => {
  await renderReleases('- [ ] Upload **screenshots**');
  await openVersion('Tidepool', '1.10');

  await toggleCheckbox('Upload screenshots');

  expect(await screen.findByRole('checkbox', { name: 'Upload screenshots', checked: true })).toBeOnTheScreen();
});

describe('the changelog', () => {
  async function openChangelog() {
    const { services } = await renderReleases('Faster');
    await pressButton('Tidepool');
    await pressButton('Changelog');
    await screen.findByText('First release');
    return services;
  }

  test('lists the newest version first', async () => {
    await openChangelog();

    expect(await findTexts(/^1\.\d+$/)).toEqual(['1.10', '1.9']);
  });

  test('is shared whole', async () => {
    const { shareText } = await openChangelog();

    await chooseMenuItem('Share changelog', 'Share as Markdown');

    await waitFor(() =>
      expect(shareText).toHaveBeenCalledWith('# Tidepool changelog\n\n## 1.10\n\nFaster\n\n## 1.9\n\nFirst release'),
    );
  });

  test('a failure to share is shown', async () => {
    const { shareText } = await openChangelog();
    shareText.mockRejectedValue(new Error('no activity found'));

    await chooseMenuItem('Share changelog', 'Share as Markdown');

    expect(await screen.findByText("Couldn't share the text")).toBeOnTheScreen();
  });
});

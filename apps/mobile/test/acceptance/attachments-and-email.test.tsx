import { screen } from '@testing-library/react-native';
import { createPickedFile, insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import { Platform } from 'react-native';

import { renderApp } from '../render-app.tsx';
import { chooseMenuItem, openIssue, pressButton } from '../user-actions.ts';

describe('7. Attachment size', () => {
  async function chooseLargeVideo() {
    const { services } = await renderApp((store) => insertIssue(store, { title: 'Crash on launch' }));
    const video = createPickedFile(services.fileStore, { fileName: 'demo.mov', sizeBytes: 150_000_000 });
    services.pickMedia.mockResolvedValue([video]);
    await openIssue('Crash on launch');
    await chooseMenuItem('Add attachment', 'Photos/Videos');
    return services;
  }

  test('a 150 MB video shows a size error', async () => {
    await chooseLargeVideo();

    expect(await screen.findByText('File too large')).toBeOnTheScreen();
    expect(screen.getByText('A file can be up to 100 MB.\nNot attached: demo.mov')).toBeOnTheScreen();
  });

  test('a 150 MB video adds no attachment', async () => {
    const { fileStore } = await chooseLargeVideo();

    await pressButton('OK');

    expect(await screen.findByText('Add logs, screenshots or videos.')).toBeOnTheScreen();
    expect(fileStore.getUris()).toEqual([]);
  });
});

describe('8. E-mailing a reporter', () => {
  async function emailReporter() {
    const { services } = await renderApp(async (store) => {
      const { id: reporterId } = await insertRecord(store, 'reporters', {
        name: 'Tester',
        email: 'tester@example.com',
      });
      const { id: versionId, projectId } = await insertVersion(store, { label: '1.0' });
      await insertIssue(store, { projectId, versionId, reporterId, title: 'Crash on launch' });
    });
    await openIssue('Crash on launch');
    await pressButton('E-mail reporter');
    return services;
  }

  test('the composer opens prefilled', async () => {
    const { composeEmail } = await emailReporter();

    expect(composeEmail).toHaveBeenCalledWith({
      recipient: 'tester@example.com',
      subject: '[Tidepool v1.0] Crash on launch',
    });
  });

  test('a sent e-mail appears in the history', async () => {
    await emailReporter();

    if (Platform.OS === 'android') await pressButton('Yes, sent');

    expect(await screen.findByText('E-mailed Tester')).toBeOnTheScreen();
    expect(screen.getByText('[Tidepool v1.0] Crash on launch')).toBeOnTheScreen();
  });
});

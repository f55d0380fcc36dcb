import { screen, waitFor } from '@testing-library/react-native';
import { insertIssue, insertRecord } from '@tracker/client/test';

import { renderApp } from '../../../test/render-app.tsx';
import {
  enterText,
  findButton,
  openIssue,
  openTab,
  pressButton,
  queryButton,
  runRowAction,
} from '../../../test/user-actions.ts';

async function renderReportedIssue(email: string | null = 'tester@example.com') {
  const { services } = await renderApp(async (store) => {
    const { id: reporterId } = await insertRecord(store, 'reporters', { name: 'Tester', email });
    await insertIssue(store, { reporterId, title: 'Crash' });
  });
  return services;
}

describe('the Reporters list', () => {
  beforeEach(async () => {
    await renderReportedIssue();
    await openTab('Settings');
    await pressButton('Reporters');
  });

  async function addReporter(name: string, email: string) {
    await pressButton('New reporter');
    await enterText('Name', name);
    await enterText('E-mail address', email);
    await pressButton('Save');
  }

  test.each([
    [' customer@example.com ', 'Customer, customer@example.com'],
    [' ', 'Customer, No e-mail address'],
  ])('a new reporter with the address "%s" is listed as "%s"', async (email, expectedLabel) => {
    await addReporter(' Customer ', email);

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['Customer', 'customer@', 'Enter an address like name@example.com'],
    [' ', '', 'Required'],
  ])('the name "%s" with the address "%s" shows "%s"', async (name, email, expectedMessage) => {
    await addReporter(name, email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an edit appears in the list', async () => {
    await runRowAction('Tester', 'Edit');
    await enterText('Name', 'Beta tester');
    await pressButton('Save');

    expect(await findButton('Beta tester, tester@example.com')).toBeOnTheScreen();
  });

  test('deleting the last reporter shows the empty state', async () => {
    await pressButton('Tester');
    await pressButton('Edit reporter');
    await pressButton('Delete reporter');
    await pressButton('Delete');

    expect(await screen.findByText('No reporters yet')).toBeOnTheScreen();
  });

  test("a deleted reporter's issue stays without a reporter", async () => {
    await runRowAction('Tester', 'Delete');
    await pressButton('Delete');

    await openIssue('Crash');

    expect(await screen.findByRole('heading', { name: 'Crash' })).toBeOnTheScreen();
    expect(queryButton('E-mail reporter')).toBeNull();
  });
});

test('"E-mail reporter" is disabled without an address', async () => {
  await renderReportedIssue(null);

  await openIssue('Crash');

  expect(await findButton('E-mail reporter')).toBeDisabled();
});

describe('e-mailing', () => {
  let services: Awaited<ReturnType<typeof renderReportedIssue>>;

  beforeEach(async () => {
    services = await renderReportedIssue();
    await openIssue('Crash');
  });

  /** Waits for a later write to reach the history, so that an EmailLog would be there by then. */
  async function expectNoEmailLog() {
    await pressButton('Move to Data gathering');
    await screen.findByText('Moved to Data gathering');
    expect(screen.queryByText('E-mailed Tester')).toBeNull();
  }

  test('a cancelled message is not logged', async () => {
    services.composeEmail.mockResolvedValue('not_sent');

    await pressButton('E-mail reporter');

    await expectNoEmailLog();
  });

  test('an unknown result is not logged after "Not sent"', async () => {
    services.composeEmail.mockResolvedValue('unknown');
    await pressButton('E-mail reporter');
    await screen.findByText('Did you send it?');

    await pressButton('Not sent');

    await expectNoEmailLog();
  });

  test('a second tap opens no second composer', async () => {
    services.composeEmail.mockReturnValue(new Promise(() => {}));

    await pressButton('E-mail reporter');
    await pressButton('E-mail reporter');

    expect(services.composeEmail).toHaveBeenCalledTimes(1);
  });

  test('a composer failure is shown', async () => {
    services.composeEmail.mockRejectedValue(new Error('sending failed'));

    await pressButton('E-mail reporter');

    expect(await screen.findByText("Couldn't send the e-mail")).toBeOnTheScreen();
  });

  describe('without a mail account', () => {
    beforeEach(async () => {
      services.composeEmail.mockResolvedValue('unavailable');
      await pressButton('E-mail reporter');
    });

    test('the message names the cause', async () => {
      expect(await screen.findByText('No mail account set up on this device')).toBeOnTheScreen();
    });

    test('the address can be copied', async () => {
      await pressButton('Copy address');

      await waitFor(async () => expect(await services.clipboard.getText()).toBe('tester@example.com'));
    });

    test('another mail app opens prefilled', async () => {
      await pressButton('Open another mail app');

      expect(services.openUrl).toHaveBeenCalledWith('mailto:tester@example.com?subject=%5BTidepool%5D%20Crash');
    });

    test('a message from another mail app is logged once confirmed', async () => {
      await pressButton('Open another mail app');
      await pressButton('Yes, sent');

      expect(await screen.findByText('E-mailed Tester')).toBeOnTheScreen();
    });

    test('the lack of another mail app is shown', async () => {
      services.openUrl.mockResolvedValue(false);

      await pressButton('Open another mail app');

      expect(await screen.findByText('No other mail app found')).toBeOnTheScreen();
    });
  });
});

test.each([
  ['issues', 'Tidepool #1 · Reported'],
  ['e-mails', 'Can you send a log?'],
])("a reporter's screen shows their %s", async (_sectionName, expectedText) => {
  await renderApp(async (store) => {
    const { id: reporterId } = await insertRecord(store, 'reporters', { name: 'Tester', email: 'tester@example.com' });
    const { id: issueId } = await insertIssue(store, { reporterId, title: 'Crash' });
    await insertRecord(store, 'email_logs', { issueId, reporterId, subject: 'Can you send a log?' });
  });
  await openIssue('Crash');

  await pressButton('Reporter, Tester');
  await findButton('Edit reporter');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { type RecordStore, setFeatureEnabled } from '@tracker/client';
import { insertIssue, insertRecord, insertVersion } from '@tracker/client/test';
import type { Feature, VersionStatus } from '@tracker/domain';
import { Platform } from 'react-native';

import { renderApp } from '../../../test/render-app.tsx';
import {
  chooseOption,
  enterText,
  findButton,
  openVersion,
  pressButton,
  queryButton,
  saveForm,
  toggleCheckbox,
  waitUntilAbsent,
} from '../../../test/user-actions.ts';

/** In 1.0, Tester's two issues and Customer's one are fixed, and build 88 of "iOS app" is on Staging. */
async function insertRelease(store: RecordStore, status: VersionStatus) {
  const { projectId, id: versionId } = await insertVersion(store, { label: '1.0', status });
  for (const [name, titles] of Object.entries({ Tester: ['Crash', 'Hang'], Customer: ['Typo'] })) {
    const email = `${name.toLowerCase()}@example.com`;
    const { id: reporterId } = await insertRecord(store, 'reporters', { name, email });
    for (const title of titles)
      await insertIssue(store, { projectId, versionId, reporterId, title, stage: 'closed', resolution: 'fixed' });
  }
  const deliverableIds = [(await insertRecord(store, 'deliverables', { projectId, name: 'iOS app' })).id];
  const staging = await insertRecord(store, 'environments', { projectId, name: 'Staging' });
  await insertRecord(store, 'environments', { projectId, name: 'Production' });
  const builtAt = '2020-01-01T12:00:00.000Z';
  const build = await insertRecord(store, 'builds', { versionId, number: '88', builtAt, deliverableIds });
  await insertRecord(store, 'deployments', { buildId: build.id, environmentId: staging.id, deployedAt: builtAt });
  return { projectId, versionId };
}

async function openStep(stepNumber: number, disabledFeature?: Feature) {
  const device = await renderApp(async (store) => {
    await insertRelease(store, 'released');
    if (disabledFeature) await setFeatureEnabled(store, disabledFeature, false);
  });
  await openVersion('Tidepool', '1.0');
  await pressButton('Follow up…');
  for (let number = 1; number < stepNumber; number++) await pressButton('Skip');
  await screen.findByText(new RegExp(`^Step ${stepNumber} of`));
  return device;
}

describe('confirming the release', () => {
  async function startRelease({ hasOpenIssue }: { hasOpenIssue: boolean }) {
    await renderApp(async (store) => {
      const scope = await insertRelease(store, 'in_progress');
      await insertVersion(store, { projectId: scope.projectId, label: '1.5' });
      if (hasOpenIssue) await insertIssue(store, { ...scope, title: 'Slow start' });
    });
    await openVersion('Tidepool', '1.0');
    await pressButton('Release…');
  }

  test('a version without open issues is released with one confirmation', async () => {
    await startRelease({ hasOpenIssue: false });

    await pressButton('Release 1.0');

    expect(await screen.findByText('1.0 is released')).toBeOnTheScreen();
  });

  test('the warning lists the open issues', async () => {
    await startRelease({ hasOpenIssue: true });
    await screen.findByText('1.0 has 1 open issue');

    expect(await screen.findByText('Slow start')).toBeOnTheScreen();
  });

  test('the warning says that moving the issues also releases', async () => {
    await startRelease({ hasOpenIssue: true });

    expect(await screen.findByText('Both choices release 1.0.')).toBeOnTheScreen();
  });

  test('Cancel leaves the version unreleased', async () => {
    await startRelease({ hasOpenIssue: true });

    await pressButton('Cancel');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test.each([
    ['Move to next version', '3 of 3'],
    ['Release anyway', '3 of 4'],
  ])('"%s" releases the version at %s', async (buttonName, expectedProgress) => {
    await startRelease({ hasOpenIssue: true });

    await pressButton(buttonName);
    await pressButton('Close');

    expect(await screen.findByText(expectedProgress)).toBeOnTheScreen();
    expect(screen.getByText('Released')).toBeOnTheScreen();
  });
});

describe('the release notes step', () => {
  beforeEach(() => openStep(1));

  test('Save stores the draft', async () => {
    await pressButton('Save');
    await screen.findByText('Step 2 of 4');
    await pressButton('Close');

    expect(await screen.findByText(/Hang \(#2\)/)).toBeOnTheScreen();
  });

  test('Close stores no draft', async () => {
    await pressButton('Close');

    expect(await findButton('Draft release notes')).toBeOnTheScreen();
  });

  test.each(['Skip', 'Close'])('%s asks before discarding typed text', async (buttonName) => {
    await enterText('Release notes', 'Faster');

    await pressButton(buttonName);

    expect(await screen.findByText(/discard your changes\?/i)).toBeOnTheScreen();
  });
});

describe('the build step', () => {
  async function saveStep() {
    await saveForm();
    await pressButton('Close');
  }

  test('Save logs the next build, deployed as last time', async () => {
    await openStep(2);

    await saveStep();

    expect(await findButton('89, Staging · iOS app')).toBeOnTheScreen();
  });

  test('a logged build is deployed to another environment', async () => {
    await openStep(2);

    await chooseOption('Build 88');
    await toggleCheckbox('Production');
    await saveStep();

    expect(await findButton('88, Staging, Production · iOS app')).toBeOnTheScreen();
    expect(queryButton('89')).toBeNull();
  });

  test('a duplicate number is shown beside its field', async () => {
    await openStep(2);

    await enterText('Build number', '88');
    await pressButton('Save');

    expect(await screen.findByText('Build number already used')).toBeOnTheScreen();
  });

  test.each([
    ['deliverables', /iOS app|deliverable/i],
    ['environments', /Staging|deploy/i],
  ] as const)('has no %s while they are off', async (feature, textPattern) => {
    await openStep(2, feature);

    expect(screen.queryByText(textPattern)).toBeNull();
  });

  test('as the last step, saving an edit ends the flow without a question', async () => {
    await renderApp(async (store) => {
      await insertVersion(store, { status: 'released' });
      await setFeatureEnabled(store, 'journal', false);
    });
    await openVersion('Tidepool', '1.0');
    await pressButton('Follow up…');
    await pressButton('Skip');

    await enterText('Build number', '7');
    await saveForm();

    expect(await findButton('7')).toBeOnTheScreen();
  });
});

describe('the reporters step', () => {
  async function emailReporter(name: string) {
    await pressButton(`E-mail ${name}`);
    if (Platform.OS === 'android') await pressButton('Yes, sent');
    await waitUntilAbsent(`E-mail ${name}`);
  }

  test("a message holds only its reporter's details", async () => {
    const { services } = await openStep(3);

    await emailReporter('Tester');

    expect(services.composeEmail.mock.calls).toEqual([
      [
        {
          recipient: 'tester@example.com',
          subject: '[Tidepool v1.0] 2 issues you reported are resolved',
          body: expect.not.stringMatching(/customer|Typo/i),
        },
      ],
    ]);
  });

  test.each(['Crash', 'Hang'])('a sent message is logged on "%s"', async (title) => {
    await openStep(3);
    await emailReporter('Tester');

    await pressButton('Close');
    await pressButton(title);

    expect(await screen.findByText('E-mailed Tester')).toBeOnTheScreen();
  });

  test('stays open after the last message', async () => {
    await openStep(3);

    await emailReporter('Tester');
    await emailReporter('Customer');

    expect(await screen.findByText('Everyone has been told')).toBeOnTheScreen();
  });

  test('Version Detail lists whoever is left', async () => {
    await openStep(3);
    await emailReporter('Tester');

    await pressButton('Close');
    await screen.findByText('Reporters to notify');

    expect(await findButton(/^E-mail /)).toHaveAccessibleName('E-mail Customer');
  });
});

describe('the journal step', () => {
  test("starts from the version's facts", async () => {
    await openStep(4);

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue(/Fixed 3 of 3 issues\.\sLogged 1 build\./);
  });

  test('Save links the entry to the version', async () => {
    await openStep(4);

    await saveForm();

    expect(await findButton('1.0 retrospective')).toBeOnTheScreen();
  });

  test('Skip writes no entry', async () => {
    await openStep(4);

    await pressButton('Skip');

    expect(await screen.findByText("Note what worked, what didn't, and why.")).toBeOnTheScreen();
  });

  test('is absent while the journal is off', async () => {
    await openStep(3, 'journal');

    await pressButton('Done');

    expect(await findButton('Edit version')).toBeOnTheScreen();
  });
});

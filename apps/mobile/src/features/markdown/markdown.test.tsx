import { act, screen } from '@testing-library/react-native';
import { insertIssue } from '@tracker/client/test';

import { createTestDevice, renderApp } from '../../../test/render-app.tsx';
import { openIssue, pressButton, pressLink, toggleCheckbox } from '../../../test/user-actions.ts';

async function openDescription(description: string, device = createTestDevice()) {
  const { services } = await renderApp(async (store) => {
    await insertIssue(store, { number: 14, title: 'In another project' });
    const { projectId } = await insertIssue(store, { title: 'Crash', description });
    await insertIssue(store, { projectId, number: 14, title: 'Slow export' });
  }, device);
  await openIssue('Crash');
  return services;
}

test('#14 opens that issue of the same project', async () => {
  await openDescription('Like #14.');

  await pressLink('#14');

  expect(await screen.findByRole('heading', { name: 'Slow export' })).toBeOnTheScreen();
});

test('a number without an issue says so', async () => {
  await openDescription('Like #99.');

  await pressLink('#99');

  expect(await screen.findByText('This project has no issue #99')).toBeOnTheScreen();
});

test.each(['[report](https://example.com/a)', '![report](https://example.com/a)'])('%s is a link', async (source) => {
  const { openUrl } = await openDescription(source);

  await pressLink('report');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/a');
});

test.each(['<img src="a.png"> <b>bold</b>', '[call](tel:123)'])('%s stays text', async (source) => {
  await openDescription(source);

  expect(await screen.findByText(source)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a tapped checkbox is saved in the description', async () => {
  await openDescription('- [ ] Reproduce\n- [ ] Fix');

  await toggleCheckbox('Fix');

  await screen.findByRole('checkbox', { name: 'Fix', checked: true });
  await pressButton('Edit issue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('- [ ] Reproduce\n- [x] Fix');
});

test('a checkbox that is tapped during the save of another one keeps both', async () => {
  const device = createTestDevice();
  const openDatabase = jest.spyOn(device.services.sqlite, 'openDatabase');
  await openDescription('- [ ] Reproduce\n- [ ] Fix', device);
  const database = await openDatabase.mock.results.at(-1)?.value;
  const { executeStatement } = database;
  const delay = Promise.withResolvers<void>();
  database.executeStatement = (...parameters: unknown[]) => delay.promise.then(() => executeStatement(...parameters));

  await toggleCheckbox('Reproduce');
  await toggleCheckbox('Fix');
  await act(async () => delay.resolve());

  await pressButton('Edit issue');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('- [x] Reproduce\n- [x] Fix');
});

const STACK_TRACE = 'TypeError: *a* is undefined\n    at Object.<anonymous> (__main__.js:1:2)';
const LONG_LOG = `${'line\n'.repeat(200)}end`;

test.each([
  ['a pasted stack trace', STACK_TRACE, STACK_TRACE],
  ['a code block that is shown in part', `~~~\n${LONG_LOG}\n~~~`, LONG_LOG],
])('"Copy code" copies the whole of %s', async (_description, source, expected) => {
  const { clipboard } = await openDescription(source);

  await pressButton('Copy code');

  expect(await clipboard.getText()).toBe(expected);
});

describe('a text of 100,000 characters', () => {
  const text = ['First', 'Second', 'Third']
    .map((word) => word.padEnd(10_000, ' text'))
    .join('\n\n')
    .padEnd(100_000, '.');

  test('shows only its beginning', async () => {
    await openDescription(text);

    expect(await screen.findByText(/^First/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Second/)).toBeNull();
  });

  test('"Show more" reveals the next part', async () => {
    await openDescription(text);

    await pressButton('Show more');

    expect(await screen.findByText(/^Second/)).toBeOnTheScreen();
  });
});

import { getInitial } from './format.ts';

test.each([
  ['logsift', 'L'],
  ['👩🏽‍💻 Side project', '👩🏽‍💻'],
  ['🇨🇭 Invoices', '🇨🇭'],
  ['同步', '同'],
])('the initial of %s is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

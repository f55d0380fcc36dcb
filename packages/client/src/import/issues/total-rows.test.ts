import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCsv } from '../../../test/import-fixtures.ts';

const STATUS_CSV = 'Title,Status,Hours\nCrash,Open,3\nIcon,Done,1.5\n';
const HOURS_CSV = 'Title;Hours\nCrash;1.200,5\nIcon;1,25\n';

function getTitles(text) {
  return parseCsv(text).issues.map((issue) => issue.title);
}

for (const [cleanText, totalRows] of [
  [STATUS_CSV, 'Total,,4.5'],
  [STATUS_CSV, 'TOTAL:,2,'],
  [STATUS_CSV, 'Grand Total,,4.5 h'],
  [STATUS_CSV, 'Total: 2 issues,,'],
  [STATUS_CSV, 'Total,,'],
  [STATUS_CSV, 'Total'],
  [STATUS_CSV, 'Count: 2,,'],
  ['Title,ID\nCrash,7\nIcon,8\n', 'Total,2'],
  [STATUS_CSV, 'Average,,2.25\nTotal,,4.5'],
  [HOURS_CSV, 'Summe;1.201,75'],
  [HOURS_CSV, 'Total;2'],
]) {
  test(`the trailing ${JSON.stringify(totalRows)} adds no issue`, () => {
    assert.deepEqual(getTitles(`${cleanText}${totalRows}\n`), ['Crash', 'Icon']);
  });
}

test('a total row is listed as skipped', () => {
  assert.deepEqual(parseCsv(`${STATUS_CSV}Total,,4.5\n`).skippedRows, [
    { rowNumber: 4, reason: 'total_row', value: 'Total' },
  ]);
});

for (const [condition, text] of Object.entries({
  'has a status': `${STATUS_CSV}Total,Open,4.5\n`,
  'has a number that is no total': `${HOURS_CSV}Total;8\n`,
  'has a key': 'ID,Title,Status\n1,Crash,Open\n2,Total,\n',
  'has a key after its title': 'Title,ID,Status\nCrash,7,Open\nTotal,8,\n',
  'has a date': 'Title,Status,Created\nCrash,Open,13.02.2026\nTotal,,14.02.2026\n',
  'is followed by another issue': `${STATUS_CSV}Total,,4.5\nLogo,Open,1\n`,
  'is in a list of titles': 'Title\nCrash\nTotal\n',
  'is the only row': 'Title,Status\nTotal,\n',
})) {
  test(`an issue titled "Total" is imported when it ${condition}`, () => {
    assert.ok(getTitles(text).includes('Total'));
  });
}

test('a last issue whose title only starts with "Total" is imported', () => {
  assert.equal(getTitles(`${STATUS_CSV}Total is wrong,,\n`).at(-1), 'Total is wrong');
});

for (const title of ['Sum', 'Count', 'Average']) {
  test(`a last issue titled "${title}" is imported when its row holds no number`, () => {
    assert.equal(getTitles(`${STATUS_CSV}${title},,\n`).at(-1), title);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';

import { parseCsv } from '../../../test/import-fixtures.ts';
import { readIssueFile } from '../index.ts';

/** Reads a file of one issue. `columns` are pairs, because Jira repeats a header. */
function parseIssue(columns: string[][]) {
  return parseCsv(Papa.unparse([columns.map(([header]) => header), columns.map(([, cell]) => cell)])).issues[0];
}

for (const { source, columns, expected } of [
  {
    source: 'Jira Data Center',
    columns: [
      ['Summary', 'Login loops'],
      ['Issue key', 'WEB-41'],
      ['Issue id', '10412'],
      ['Issue Type', 'Bug'],
      ['Status', 'Closed'],
      ['Project name', 'Website'],
      ['Priority', 'Blocker'],
      ['Resolution', 'Not a Bug'],
      ['Created', '03/Sep/25 9:14 AM'],
      ['Affects Version/s', '2.0'],
      ['Fix Version/s', '2.1'],
      ['Component/s', 'auth'],
      ['Labels', 'sso'],
      ['Custom field (Story Points)', '3.0'],
    ],
    expected: {
      number: 41,
      priority: 'critical',
      resolution: 'wont_fix',
      createdAt: new Date(2025, 8, 3, 9, 14).toISOString(),
      affectedVersion: { label: '2.0' },
      version: { label: '2.1' },
      labels: ['auth', 'sso'],
    },
  },
  {
    source: 'Linear',
    columns: [
      ['ID', 'TID-9'],
      ['Team', 'Tidepool'],
      ['Title', 'Widget is blank'],
      ['Status', 'Duplicate'],
      ['Priority', 'No priority'],
      ['Creator', 'tester@example.com'],
      ['Labels', 'Bug, widget'],
      ['Created', 'Mon Jan 05 2026 10:00:00 GMT+0000 (GMT)'],
      ['Completed', ''],
      ['Canceled', 'Tue Jan 06 2026 11:30:00 GMT+0000 (Coordinated Universal Time)'],
    ],
    expected: {
      resolution: 'duplicate',
      kindName: 'Bug',
      reporter: { email: 'tester@example.com' },
      createdAt: '2026-01-05T10:00:00.000Z',
      closedAt: '2026-01-06T11:30:00.000Z',
    },
  },
  {
    source: 'GitLab work items',
    columns: [
      ['ID', '17402211'],
      ['IID', '8'],
      ['Title', 'Crash'],
      ['Type', 'Issue'],
      ['State', 'Open'],
      ['Created At (UTC)', '2026-02-15 23:37:52'],
      ['Labels', 'priority::high,type::bug'],
    ],
    expected: { number: 8, kindName: 'type::bug', priority: 'high', createdAt: '2026-02-15T23:37:52.000Z' },
  },
  {
    source: 'Notion',
    columns: [
      ['Name', 'Dark icon'],
      ['Status', 'In progress'],
      ['Created time', 'January 5, 2026 3:04 PM'],
    ],
    expected: { stage: 'coding', createdAt: new Date(2026, 0, 5, 15, 4).toISOString() },
  },
  {
    source: 'a bug list',
    columns: [
      ['Bug ID', '12'],
      ['Summary', 'Crash'],
      ['Reported by', 'Tester'],
      ['Email', 'tester@example.com'],
      ['Date reported', '1/31/2026'],
      ['Fixed in', '1.2'],
    ],
    expected: {
      number: 12,
      reporter: { name: 'Tester', email: 'tester@example.com' },
      createdAt: new Date(2026, 0, 31).toISOString(),
      version: { label: '1.2' },
    },
  },
]) {
  test(`the columns of ${source} are mapped automatically`, () => {
    assert.partialDeepStrictEqual(parseIssue(columns), expected);
  });
}

for (const [cell, expectedStage] of [
  ['TRUE', 'closed'],
  ['x', 'closed'],
  ['FALSE', 'reported'],
]) {
  test(`the checkbox value ${cell} in a "Done" column gives the stage ${expectedStage}`, () => {
    assert.equal(parseCsv(`Task,Done\nCrash,${cell}\n`).issues[0].stage, expectedStage);
  });
}

for (const [content, text] of Object.entries({
  'cells that are column names': 'Title,Area,Urgent,Paid\nCrash,ui,Yes,Yes\nIcon,Task,No,No\n',
  'a Markdown table in a cell': 'Title,Description\nCrash,"Fields:\n| Name | Type | Description |\n"\nIcon,\n',
})) {
  test(`a row with ${content} is not taken for the header`, () => {
    assert.deepEqual(
      parseCsv(text).issues.map((issue) => issue.title),
      ['Crash', 'Icon'],
    );
  });
}

for (const [cellKind, fragment] of Object.entries({ quoted: 'a, "b"\n', unquoted: 'abcdefg' })) {
  test(`a file of a megabyte keeps every ${cellKind} cell whole`, async () => {
    const rows = Array.from({ length: 400 }, (_, index) => ['Crash', fragment.repeat(index === 200 ? 60_000 : index)]);
    const text = Papa.unparse([['Title', 'Description'], ...rows]);

    const { table } = await readIssueFile(Buffer.from(text), 'issues.csv');

    assert.deepEqual(
      table.rows,
      rows.map((cells, index) => ({ rowNumber: index + 2, cells })),
    );
  });
}

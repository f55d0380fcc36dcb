import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCsv, parseFixture, readFixture } from '../../../test/import-fixtures.ts';
import { convertIssueFile, parseIssueFile, readIssueFile } from '../index.ts';

const CLEAN_CSV = 'Title,Status,Priority,Created\nCrash,Open,High,2026-01-31\nIcon,Done,Low,2026-02-01\n';

for (const [variation, bytes] of Object.entries({
  semicolons: CLEAN_CSV.replaceAll(',', ';'),
  tabs: CLEAN_CSV.replaceAll(',', '\t'),
  'CRLF line endings': CLEAN_CSV.replaceAll('\n', '\r\n'),
  'CR line endings': CLEAN_CSV.replaceAll('\n', '\r'),
  'no final line ending': CLEAN_CSV.trim(),
  'a BOM': `\uFEFF${CLEAN_CSV}`,
  'UTF-16': Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'),
  'upper-case words': CLEAN_CSV.replace(/Title|Status|Open|Done|High/g, (word) => word.toUpperCase()),
  'spaces around cells': CLEAN_CSV.replaceAll(',', ' , '),
  'empty rows': CLEAN_CSV.replaceAll('\n', '\n,,,\n\n'),
  'a title above the header': `Backlog, exported today\n\n${CLEAN_CSV}`,
  'a separator line': `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`,
  'a code fence': `\`\`\`csv\n${CLEAN_CSV}\`\`\`\n`,
})) {
  test(`a CSV file with ${variation} gives the same issues`, () => {
    assert.deepEqual(parseCsv(bytes), parseCsv(CLEAN_CSV));
  });
}

for (const [text, expected] of [
  ['31.01.2026', new Date(2026, 0, 31)],
  ['1/31/26', new Date(2026, 0, 31)],
  ['46053', new Date(2026, 0, 31)],
  ['46053,75', new Date(2026, 0, 31, 18)],
  ['1/31/99 12:30 PM', new Date(1999, 0, 31, 12, 30)],
  ['2026/1/31 14:05', new Date(2026, 0, 31, 14, 5)],
  ['January 31st, 2026 at 2:05 pm', new Date(2026, 0, 31, 14, 5)],
  ['02/Feb/26 12:05 AM', new Date(2026, 1, 2, 0, 5)],
  ['01/juil./25 6:12 PM', new Date(2025, 6, 1, 18, 12)],
  ['Sat, 31 Jan 2026 14:05:09 +0100', new Date('2026-01-31T13:05:09Z')],
  ['2026-01-31 14:05:09 UTC', new Date('2026-01-31T14:05:09Z')],
]) {
  test(`the date ${text} is read`, () => {
    assert.equal(parseCsv(`Title,Created\nCrash,"${text}"\n`).issues[0].createdAt, expected.toISOString());
  });
}

for (const [text, expected] of [
  ['Title,Created\nCrash,31.02.2026\n', { rowNumber: 2, reason: 'date_invalid', value: '31.02.2026' }],
  ['Title,Status\nCrash, badly,Open\n', { rowNumber: 2, reason: 'too_many_cells', value: 'Open' }],
  ['Key,Title\nINV-1,Crash\nINV-1,Crash\n', { rowNumber: 3, reason: 'duplicate_row', value: 'Crash' }],
]) {
  test(`a row is skipped with the reason ${expected.reason}`, () => {
    assert.deepEqual(parseCsv(text).skippedRows, [expected]);
  });
}

for (const [fileName, expected] of Object.entries({
  'spreadsheet.csv': [{ rowNumber: 7, reason: 'title_missing', value: '' }],
  'github-rest.json': [{ rowNumber: 2, reason: 'pull_request', value: 'Strip colour codes' }],
  'linear.csv': [],
})) {
  test(`${fileName} has ${expected.length} skipped rows`, () => {
    assert.deepEqual(parseFixture(fileName).skippedRows, expected);
  });
}

for (const [code, fileName, content] of [
  ['file_empty', 'issues.csv', ' \n'],
  ['file_too_large', 'issues.csv', Buffer.alloc(50_000_001)],
  ['too_many_rows', 'issues.csv', `Title\n${'Crash\n'.repeat(50_001)}`],
  ['encoding_invalid', 'issues.csv', Buffer.from('Title\nGröße\n', 'latin1')],
  ['format_unsupported', 'issues.xlsx', 'PK'],
  ['format_unsupported', 'package.json', '{"name": "tidepool"}'],
  ['syntax_invalid', 'issues.json', readFixture('issue-files/github-cli.json').subarray(0, 500)],
  ['quote_unbalanced', 'issues.csv', 'Title,Description\nCrash,"First line\n'],
  ['file_truncated', 'issues.csv', CLEAN_CSV.slice(0, -18)],
  ['title_column_missing', 'issues.csv', 'Résumé,État\nPlantage,Terminé\n'],
  ['date_order_ambiguous', 'issues.csv', 'Title,Created\nCrash,01/02/2026\n'],
]) {
  test(`${fileName} is refused with ${code}`, () => {
    assert.throws(
      () => parseIssueFile(Buffer.from(content), fileName),
      (error) => error.problem.code === code,
    );
  });
}

test("the user's mapping replaces the automatic one", async () => {
  const file = await readIssueFile(Buffer.from('Résumé,État,Création\nPlantage,Recette,01/02/2026\n'), 'jira.csv');
  const mapping = {
    productName: null,
    columns: ['title', 'status', 'createdAt'],
    statuses: new Map([['Recette', { stage: 'testing', resolution: null }]]),
    dateOrder: 'day_first',
  };

  const { issues } = await convertIssueFile({ ...file, mapping });

  assert.partialDeepStrictEqual(issues, [
    { title: 'Plantage', stage: 'testing', createdAt: new Date(2026, 1, 1).toISOString() },
  ]);
});

test('long version names with a common beginning get different labels', () => {
  const prefix = 'Second milestone: configuration and';

  const { issues } = parseCsv(`Title,Version\nA,${prefix} start-up\nB,${prefix} logging\nC,${prefix} logging\n`);

  assert.equal(new Set(issues.map((issue) => issue.version.label)).size, 2);
});

test('further affected versions are kept as labels', () => {
  const { issues } = parseCsv('Summary,Issue key,Affects versions,Affects versions\nCrash,INV-1,1.0,1.1\n');

  assert.deepEqual(issues[0].labels, ['found in 1.1']);
});

test('a comma in a GitHub label separates two labels', () => {
  const { issues } = parseIssueFile(Buffer.from('[{"title": "Crash", "labels": ["ui, ios"]}]'), 'issues.json');

  assert.deepEqual(issues[0].labels, ['ui', 'ios']);
});

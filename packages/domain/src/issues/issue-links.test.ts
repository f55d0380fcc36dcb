import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatIssueLink, parseIssueLink } from './issue-links.ts';

const issueId = '0190a000-0000-7000-8000-00000000000a';

for (const [url, expected] of [
  [formatIssueLink(issueId), { action: 'open', reference: { issueId } }],
  [
    'solotracker://issue?project=My+app&number=14',
    { action: 'open', reference: { projectName: 'My app', number: 14 } },
  ],
  ['solotracker://new', { action: 'new', title: '', description: '', projectName: null }],
  [
    'solotracker://new/?title=Like%20#14?&description=100%',
    { action: 'new', title: 'Like #14?', description: '100%', projectName: null },
  ],
  ['solotracker://issue/14', null],
  ['solotracker://issue?project=App&number=x', null],
  ['solotracker://delete', null],
  ['https://example.com/new', null],
]) {
  test(`parseIssueLink reads ${url} as ${expected?.action ?? 'no link'}`, () => {
    assert.deepEqual(parseIssueLink(url), expected);
  });
}

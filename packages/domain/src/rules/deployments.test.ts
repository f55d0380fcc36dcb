import assert from 'node:assert/strict';
import { test } from 'node:test';

import { diffDeployments } from './deployments.ts';

const DRAFT = { id: 'a', environmentId: 'staging', deployedAt: '2027-01-07T10:00:00.000Z', note: null };

for (const { name, initialDrafts, editedDrafts, expected } of [
  { name: 'nothing for an unedited draft', initialDrafts: [DRAFT], editedDrafts: [{ ...DRAFT }], expected: {} },
  { name: 'a new draft as added', initialDrafts: [], editedDrafts: [DRAFT], expected: { added: [DRAFT] } },
  { name: 'a missing draft as removed', initialDrafts: [DRAFT], editedDrafts: [], expected: { removedIds: ['a'] } },
  {
    name: 'only the edited field of a draft',
    initialDrafts: [DRAFT],
    editedDrafts: [{ ...DRAFT, note: 'Hotfix' }],
    expected: { updated: [{ id: 'a', changes: { note: 'Hotfix' } }] },
  },
]) {
  test(`diffDeployments returns ${name}`, () => {
    assert.deepEqual(diffDeployments(initialDrafts, editedDrafts), {
      added: [],
      updated: [],
      removedIds: [],
      ...expected,
    });
  });
}

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Stage } from '@tracker/domain';
import { firstValueFrom } from 'rxjs';

import { createTestClientServices, insertIssue, insertRecord, insertVersion } from '../../test/index.ts';
import { createTestStore } from '../../test/test-store.ts';
import { observeBurnUp, observeReleaseTimeline, observeStageDurations, observeWeeklyActivity } from '../index.ts';

// `node --test` runs each file in its own process. In this zone Sunday 14 March 2027 has 23 hours.
process.env.TZ = 'America/New_York';

const HOUR_MS = 3_600_000;

/** Times are local, as `DD HH:mm` in March 2027. */
interface ExampleIssue {
  created: string;
  moves?: [from: Stage | null, to: Stage, time: string][];
  /** These two default to the last move's. */
  stage?: Stage;
  updated?: string;
}

interface Example<Expected> {
  name: string;
  issues: ExampleIssue[];
  expected: Expected;
}

function parseTime(time: string) {
  return new Date(`2027-03-${time.replace(' ', 'T')}`).toISOString();
}

/** The current time is Wednesday 17 March. */
async function insertExample(issues: ExampleIssue[]) {
  const clock = { getTime: () => Date.parse(parseTime('17 12:00')) };
  const store = await createTestStore({ ...createTestClientServices(), clock });
  const { projectId, id: versionId } = await insertVersion(store);

  for (const { created, moves = [], ...overrides } of issues) {
    const stage = overrides.stage ?? moves.at(-1)?.[1] ?? 'reported';
    const { id: issueId } = await insertIssue(store, {
      projectId,
      versionId,
      stage,
      resolution: stage === 'closed' ? 'fixed' : null,
      createdAt: parseTime(created),
      updatedAt: parseTime(overrides.updated ?? moves.at(-1)?.[2] ?? created),
    });
    for (const [from, to, time] of moves) {
      const note = from === to ? 'renumbered' : null;
      await insertRecord(store, 'stage_changes', { issueId, from, to, at: parseTime(time), note });
    }
  }
  return { store, projectId, versionId };
}

describe('observeBurnUp', () => {
  const examples: Example<string[]>[] = [
    { name: 'has no points for an empty version', issues: [], expected: [] },
    {
      name: 'has the counts at the end of each day',
      issues: [
        { created: '01 09:00', moves: [['testing', 'closed', '03 09:00']] },
        { created: '01 23:30' },
        { created: '03 10:00' },
      ],
      expected: ['03-01: 0 of 2', '03-03: 1 of 3'],
    },
    {
      name: 'drops while an issue is reopened',
      issues: [
        {
          created: '01 09:00',
          moves: [
            ['testing', 'closed', '02 09:00'],
            ['closed', 'reported', '04 09:00'],
            ['reported', 'closed', '06 09:00'],
          ],
        },
      ],
      expected: ['03-01: 0 of 1', '03-02: 1 of 1', '03-04: 0 of 1', '03-06: 1 of 1'],
    },
    {
      name: 'ignores a renumbering',
      issues: [{ created: '01 09:00', moves: [['closed', 'closed', '05 09:00']], stage: 'reported' }],
      expected: ['03-01: 0 of 1'],
    },
    {
      name: 'counts an issue once when two devices closed it',
      issues: [
        {
          created: '01 09:00',
          moves: [
            ['testing', 'closed', '02 09:00'],
            ['testing', 'closed', '03 09:00'],
          ],
        },
      ],
      expected: ['03-01: 0 of 1', '03-02: 1 of 1'],
    },
    {
      name: 'closes an imported issue at its only StageChange',
      issues: [{ created: '01 09:00', moves: [[null, 'closed', '04 09:00']], updated: '16 09:00' }],
      expected: ['03-01: 0 of 1', '03-04: 1 of 1'],
    },
    {
      name: 'closes an issue without a StageChange at its last update',
      issues: [{ created: '01 09:00', stage: 'closed', updated: '05 09:00' }],
      expected: ['03-01: 0 of 1', '03-05: 1 of 1'],
    },
    {
      name: 'ends days at local midnight around a daylight-saving change',
      issues: [{ created: '13 23:30' }, { created: '14 23:30' }, { created: '15 00:30' }],
      expected: ['03-13: 0 of 1', '03-14: 0 of 2', '03-15: 0 of 3'],
    },
  ];

  for (const { name, issues, expected } of examples) {
    test(name, async () => {
      const { store, versionId } = await insertExample(issues);

      const points = await firstValueFrom(observeBurnUp(store, versionId));

      assert.deepEqual(
        points.map(({ date, closedCount, totalCount }) => `${date.slice(5)}: ${closedCount} of ${totalCount}`),
        expected,
      );
    });
  }
});

describe('observeWeeklyActivity', () => {
  const examples: Example<string[]>[] = [
    { name: 'starts weeks on Monday', issues: [], expected: ['03-08: +0 -0', '03-15: +0 -0'] },
    {
      name: 'counts the closing of an issue from before the period',
      issues: [{ created: '01 09:00', moves: [[null, 'closed', '09 09:00']] }],
      expected: ['03-08: +0 -1', '03-15: +0 -0'],
    },
    {
      name: 'counts a reopened issue as opened again',
      issues: [
        {
          created: '08 09:00',
          moves: [
            ['testing', 'closed', '09 09:00'],
            ['closed', 'reported', '16 09:00'],
          ],
        },
      ],
      expected: ['03-08: +1 -1', '03-15: +1 -0'],
    },
    {
      name: 'ignores a renumbering',
      issues: [
        {
          created: '01 09:00',
          moves: [
            ['testing', 'closed', '02 09:00'],
            ['closed', 'closed', '16 09:00'],
          ],
        },
      ],
      expected: ['03-08: +0 -0', '03-15: +0 -0'],
    },
    {
      name: 'ends the week of a daylight-saving change after 167 hours',
      issues: [{ created: '08 00:00' }, { created: '14 23:59' }, { created: '15 00:00' }],
      expected: ['03-08: +2 -0', '03-15: +1 -0'],
    },
  ];

  for (const { name, issues, expected } of examples) {
    test(name, async () => {
      const { store, projectId } = await insertExample(issues);

      const weeks = await firstValueFrom(observeWeeklyActivity(store, projectId, 2));

      assert.deepEqual(
        weeks.map((week) => `${week.startDate.slice(5)}: +${week.openedCount} -${week.closedCount}`),
        expected,
      );
    });
  }
});

describe('observeStageDurations', () => {
  function buildReportedIssue(hourCount: number): ExampleIssue {
    return { created: '01 00:00', moves: [['reported', 'coding', `01 0${hourCount}:00`]] };
  }

  const examples: Example<string[]>[] = [
    {
      name: 'takes the middle of an odd count',
      issues: [9, 1, 2].map(buildReportedIssue),
      expected: ['reported: 2 h'],
    },
    {
      name: 'averages the middle of an even count',
      issues: [9, 1, 2, 5].map(buildReportedIssue),
      expected: ['reported: 3.5 h'],
    },
    {
      name: 'measures across a renumbering',
      issues: [
        {
          created: '01 00:00',
          moves: [
            ['reported', 'coding', '01 01:00'],
            ['coding', 'coding', '01 02:00'],
            ['coding', 'testing', '01 07:00'],
          ],
        },
      ],
      expected: ['reported: 1 h', 'coding: 6 h'],
    },
    {
      name: 'measures each open period of a reopened issue',
      issues: [
        {
          created: '01 00:00',
          moves: [
            ['reported', 'closed', '01 02:00'],
            ['closed', 'reported', '05 00:00'],
            ['reported', 'closed', '05 04:00'],
          ],
        },
      ],
      expected: ['reported: 3 h'],
    },
    {
      name: 'ignores the second of two concurrent moves',
      issues: [
        {
          created: '01 00:00',
          moves: [
            ['reported', 'coding', '01 01:00'],
            ['reported', 'coding', '01 09:00'],
          ],
        },
      ],
      expected: ['reported: 1 h'],
    },
    {
      name: 'measures an imported issue from its first known stage',
      issues: [
        {
          created: '01 00:00',
          moves: [
            [null, 'coding', '02 00:00'],
            ['coding', 'testing', '02 05:00'],
          ],
        },
      ],
      expected: ['coding: 5 h'],
    },
    {
      name: 'ignores an issue without a StageChange',
      issues: [{ created: '01 00:00', stage: 'closed' }],
      expected: [],
    },
    {
      name: 'measures elapsed time across a daylight-saving change',
      issues: [{ created: '13 12:00', moves: [['reported', 'coding', '14 12:00']] }],
      expected: ['reported: 23 h'],
    },
  ];

  for (const { name, issues, expected } of examples) {
    test(name, async () => {
      const { store, projectId } = await insertExample(issues);

      const durations = await firstValueFrom(observeStageDurations(store, projectId, 200));

      assert.deepEqual(
        durations.map(({ stage, medianMs }) => `${stage}: ${medianMs / HOUR_MS} h`),
        expected,
      );
    });
  }

  test('keeps the last updated issues within issueLimit', async () => {
    const { store, projectId } = await insertExample([1, 9, 2].map(buildReportedIssue));

    const [duration] = await firstValueFrom(observeStageDurations(store, projectId, 1));

    assert.equal(duration?.medianMs, 9 * HOUR_MS);
  });
});

test('observeReleaseTimeline counts calendar days between releases across a daylight-saving change', async () => {
  const { store, projectId } = await insertExample([]);
  await insertVersion(store, { projectId, label: '2.0', status: 'released', releasedAt: '2027-03-10' });
  await insertVersion(store, { projectId, label: '1.9.1', status: 'released', releasedAt: '2027-03-16' });

  assert.deepEqual(await firstValueFrom(observeReleaseTimeline(store, projectId)), [
    { label: '1.9.1', releasedAt: '2027-03-16', daysSincePrevious: 6 },
    { label: '2.0', releasedAt: '2027-03-10', daysSincePrevious: null },
  ]);
});

import type { Issue, StageChange } from '../records/index.ts';

export interface IssueHistory extends Pick<Issue, 'createdAt' | 'updatedAt' | 'stage'> {
  /** Oldest first. Changes between two open stages may be left out. */
  stageChanges: Pick<StageChange, 'from' | 'to' | 'at'>[];
}

interface IssueEvent {
  type: 'created' | 'closed' | 'reopened';
  at: string;
}

/** Returns the creation, then alternating closings and reopenings that end in the issue's current state. */
export function getIssueEvents({ createdAt, updatedAt, stage, stageChanges }: IssueHistory): IssueEvent[] {
  const events: IssueEvent[] = [{ type: 'created', at: createdAt }];
  // A renumbering has the same stage in `from` and `to`.
  const moves = stageChanges.filter(({ from, to }) => from !== to);
  let isClosed = false;

  // The last entry dates a current state that no StageChange records.
  for (const { to, at } of [...moves, { to: stage, at: updatedAt }]) {
    if (isClosed === (to === 'closed')) continue;
    isClosed = !isClosed;
    events.push({ type: isClosed ? 'closed' : 'reopened', at: at < createdAt ? createdAt : at });
  }
  return events;
}

import type { IssueFacts, VersionFacts } from '@tracker/client';
import {
  countCalendarDays,
  type Issue,
  type JournalEntry,
  parseCalendarDate,
  type Stage,
  type Version,
} from '@tracker/domain';

import { formatCount } from '../../ui/format.ts';
import { RESOLUTION_LABELS } from '../issues/issue-styles.ts';

const MAX_TITLE_LENGTH = 120;

export type TemplateText = Pick<JournalEntry, 'title' | 'body'>;

/** Always has the year, because the text is stored. */
function formatFullDate(date: Date): string {
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Returns the known facts, then each question with an empty line for its answer. */
function formatBody(facts: (string | false | null)[], questions: string[]): string {
  const blocks = [facts.filter(Boolean).join('\n'), ...questions.map((question) => `${question}\n`)];
  return blocks.filter(Boolean).join('\n\n');
}

function describeRelease({ releasedAt, targetDate }: Version): string | null {
  if (!releasedAt) return null;
  const releaseText = `Released ${formatFullDate(parseCalendarDate(releasedAt))}`;
  if (!targetDate) return `${releaseText}.`;

  const delayDays = countCalendarDays(targetDate, releasedAt);
  if (delayDays === 0) return `${releaseText}, on the target date.`;
  return `${releaseText}, ${formatCount(Math.abs(delayDays), 'day')} ${delayDays > 0 ? 'late' : 'early'}.`;
}

export function formatRetrospective(facts: VersionFacts | null): TemplateText {
  const questions = ['What went well?', "What didn't?", 'What will I do differently next time?'];
  if (!facts) return { title: 'Release retrospective', body: formatBody([], questions) };

  const { version, issueCount, fixedCount, buildCount } = facts;
  const lines = [
    describeRelease(version),
    issueCount > 0 && `Fixed ${fixedCount} of ${formatCount(issueCount, 'issue')}.`,
    buildCount > 0 && `Logged ${formatCount(buildCount, 'build')}.`,
  ];
  return { title: `${version.label} retrospective`, body: formatBody(lines, questions) };
}

export function formatPostMortem(facts: IssueFacts | null, { hasVersions }: { hasVersions: boolean }): TemplateText {
  const questions = ['What was the cause?', "Why didn't I catch it earlier?", 'How do I prevent the next one?'];
  if (!facts) return { title: 'Bug post-mortem', body: formatBody([], questions) };

  const { issue, closedAt, reopenCount, version, affectedVersion } = facts;
  const title = `Post-mortem: ${issue.title}`;
  const lines = [
    `#${issue.number} ${issue.title}`,
    `Reported ${formatFullDate(new Date(issue.createdAt))}.`,
    hasVersions && affectedVersion && `Found in ${affectedVersion.label}.`,
    reopenCount > 0 && `Reopened ${formatCount(reopenCount, 'time')}.`,
    closedAt && `Closed ${formatFullDate(new Date(closedAt))}.`,
    issue.resolution && `Resolution: ${RESOLUTION_LABELS[issue.resolution]}.`,
    hasVersions && version && `Version: ${version.label}.`,
  ];
  return {
    title: title.length > MAX_TITLE_LENGTH ? `Post-mortem: #${issue.number}` : title,
    body: formatBody(lines, questions),
  };
}

export function formatEndOfDay(movedIssues: Issue[], getStageName: (stage: Stage) => string): TemplateText {
  const lines = movedIssues.map(({ number, title, stage }) => `#${number} ${title} → ${getStageName(stage)}`);
  return { title: 'End of day', body: formatBody(lines, ['What did I get done?', 'Where do I pick up next time?']) };
}

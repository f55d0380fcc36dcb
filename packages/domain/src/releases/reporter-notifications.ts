import { formatEmailSubject } from '../issues/email-messages.ts';
import type { Issue, Version } from '../records/index.ts';
import { getCalendarDate, parseCalendarDate } from '../rules/calendar-dates.ts';

/**
 * Returns the instant from which an e-mail counts as sent since the release: when the version was marked as released,
 * or the start of `releasedAt` if that is an earlier day.
 */
export function getReleaseTimestamp({
  releasedAt,
  createdAt,
  fieldTimestamps,
}: Pick<Version, 'releasedAt' | 'createdAt' | 'fieldTimestamps'>): string {
  const markedAt = fieldTimestamps.status?.split('/')[0] ?? createdAt;
  const isBackdated = releasedAt !== null && releasedAt < getCalendarDate(new Date(markedAt));
  return isBackdated ? parseCalendarDate(releasedAt).toISOString() : markedAt;
}

interface ReleaseEmailFacts {
  projectName: string;
  versionLabel: string;
  reporterName: string;
  issues: Pick<Issue, 'number' | 'title'>[];
}

/** Returns the message that tells one reporter about all their issues in a release. */
export function formatReleaseEmail({ projectName, versionLabel, reporterName, issues }: ReleaseEmailFacts): {
  subject: string;
  body: string;
} {
  const onlyIssue = issues.length === 1 ? issues[0] : undefined;
  const topic = onlyIssue ? onlyIssue.title : `${issues.length} issues you reported are resolved`;
  const paragraphs = [
    `Hi ${reporterName},`,
    `${projectName} ${versionLabel} is out, and it resolves the ${onlyIssue ? 'issue' : 'issues'} you reported:`,
    issues.map(({ title, number }) => `• ${title} (#${number})`).join('\n'),
    'Thank you for letting me know.',
  ];
  return { subject: formatEmailSubject(projectName, versionLabel, topic), body: paragraphs.join('\n\n') };
}

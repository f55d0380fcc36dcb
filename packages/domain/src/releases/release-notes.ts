import type { Issue, IssueKind, Version } from '../records/index.ts';

export type ReleaseNotesIssue = Pick<Issue, 'number' | 'title' | 'kindId' | 'resolution'>;

type ReleaseNotesKind = Pick<IssueKind, 'id' | 'name' | 'sortOrder'>;

export type ChangelogEntry = Pick<Version, 'id' | 'label' | 'releasedAt' | 'notes'>;

/** Returns one line of Markdown that renders as `text`. */
function escapeMarkdown(text: string): string {
  return (
    text
      .replace(/\s+/g, ' ')
      // `://`, `@` and `www.` start an automatic link, inside which a backslash would be visible.
      .replace(/[\\`*_~[\]<>&#|@]|:(?=\/\/)/g, '\\$&')
      .replace(/(www)\./gi, '$1\\.')
      .replace(/^[-+]/, '\\$&')
      .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2')
  );
}

/** Returns Markdown that lists the fixed issues under their kinds, or '' when none is fixed. */
export function formatReleaseNotes(
  issues: readonly ReleaseNotesIssue[],
  issueKinds: readonly ReleaseNotesKind[],
): string {
  const fixedIssues = issues
    .filter((issue) => issue.resolution === 'fixed')
    .sort((left, right) => left.number - right.number);
  const groups = [...issueKinds]
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map(({ id, name }) => ({ name, issues: fixedIssues.filter((issue) => issue.kindId === id) }));
  // An issue can arrive by sync before its kind.
  groups.push({
    name: 'Other',
    issues: fixedIssues.filter((issue) => !issueKinds.some((kind) => kind.id === issue.kindId)),
  });

  return groups
    .filter((group) => group.issues.length > 0)
    .map((group) => {
      const lines = group.issues.map(({ title, number }) => `- ${escapeMarkdown(title)} (#${number})`);
      return `### ${escapeMarkdown(group.name)}\n\n${lines.join('\n')}`;
    })
    .join('\n\n');
}

/** Returns `notes` unchanged, followed by a draft for the fixed issues whose `#number` they do not mention. */
export function appendReleaseNotes(
  notes: string,
  issues: readonly ReleaseNotesIssue[],
  issueKinds: readonly ReleaseNotesKind[],
): string {
  const mentions = new Set(notes.match(/#\d+/g));
  const draft = formatReleaseNotes(
    issues.filter(({ number }) => !mentions.has(`#${number}`)),
    issueKinds,
  );
  if (draft === '') return notes;
  return notes.trim() === '' ? draft : `${notes}\n\n${draft}`;
}

/** Returns Markdown with one section per entry, in the order of `entries`. */
export function formatChangelog(projectName: string, entries: readonly ChangelogEntry[]): string {
  const blocks = entries.flatMap(({ label, releasedAt, notes }) => [
    `## ${escapeMarkdown(label)}${releasedAt ? ` (${releasedAt})` : ''}`,
    notes.trimEnd(),
  ]);
  return [`# ${escapeMarkdown(projectName)} changelog`, ...blocks.filter(Boolean)].join('\n\n');
}

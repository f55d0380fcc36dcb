import type { StageTransition } from '@tracker/domain';
import * as z from 'zod';

import { ImportError, parseSyntax } from '../import-error.ts';
import { assertRowCount } from '../read-text.ts';
import type { SkippedRow, SourceIssue, SourceVersion } from './imported-issue.ts';
import { parseTimestamp } from './parse-date.ts';
import { findResolution, findStatus } from './presets.ts';

const textSchema = z.string().nullish();
const timestampSchema = textSchema
  .transform((text) => (text ? (parseTimestamp(text) ?? false) : null))
  .pipe(z.string().nullable());
const namedSchema = z.union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)]);
const userSchema = z.object({ login: textSchema, is_bot: z.boolean().nullish(), type: textSchema }).nullish();

// The `gh` command writes camelCase names, and the REST API snake_case ones.
const githubIssueSchema = z.object({
  number: z.union([z.number(), z.string()]).nullish(),
  title: textSchema,
  body: textSchema,
  state: textSchema,
  closed: z.boolean().nullish(),
  stateReason: textSchema,
  state_reason: textSchema,
  type: namedSchema.nullish(),
  labels: z.array(namedSchema).nullish(),
  milestone: z
    .object({
      title: z.string(),
      description: textSchema,
      dueOn: timestampSchema,
      due_on: timestampSchema,
      closed_at: timestampSchema,
    })
    .nullish(),
  author: userSchema,
  user: userSchema,
  // The REST API gives only the count.
  comments: z.union([z.number(), z.array(z.object({ body: z.string(), createdAt: timestampSchema }))]).nullish(),
  createdAt: timestampSchema,
  created_at: timestampSchema,
  updatedAt: timestampSchema,
  updated_at: timestampSchema,
  closedAt: timestampSchema,
  closed_at: timestampSchema,
  url: textSchema,
  html_url: textSchema,
  pull_request: z.unknown().optional(),
});

type GithubIssue = z.output<typeof githubIssueSchema>;

const itemListSchema = z.union([
  // `gh api --paginate --slurp` writes one array per page.
  z.array(z.unknown()).transform((items) => items.flat()),
  z.object({ items: z.array(z.unknown()) }).transform(({ items }) => items),
  z.looseObject({ title: z.string() }).transform((item) => [item]),
]);

export function readGithubItems(text: string): unknown[] {
  const { data: items } = itemListSchema.safeParse(parseSyntax('JSON', () => JSON.parse(text)));
  if (!items) throw new ImportError({ code: 'format_unsupported' }, 'the JSON is not a list of GitHub issues');
  assertRowCount(items.length);
  return items;
}

function getStatus(issue: GithubIssue, closedAt: string | null): StageTransition {
  const isClosed = issue.state ? findStatus(issue.state)?.stage === 'closed' : (issue.closed ?? closedAt !== null);
  if (!isClosed) return { stage: 'reported', resolution: null };
  return { stage: 'closed', resolution: findResolution(issue.stateReason ?? issue.state_reason ?? '') ?? 'fixed' };
}

function getVersion({ milestone }: GithubIssue): SourceVersion | null {
  if (!milestone?.title.trim()) return null;
  return {
    name: milestone.title.trim(),
    description: milestone.description ?? '',
    // GitHub stores a due date as an instant on that UTC day.
    targetDate: (milestone.dueOn ?? milestone.due_on)?.slice(0, 10) ?? null,
    releasedAt: milestone.closed_at?.slice(0, 10) ?? null,
  };
}

export function readGithubIssue(item: unknown, rowNumber: number): SourceIssue | SkippedRow {
  const { data: issue, error } = githubIssueSchema.safeParse(item);
  if (error) return { rowNumber, reason: 'field_invalid', value: error.issues[0]?.path.join('.') ?? '' };

  const title = issue.title?.trim() ?? '';
  const url = issue.html_url ?? issue.url ?? '';
  if (issue.pull_request || /\/pull\/\d+$/.test(url)) return { rowNumber, reason: 'pull_request', value: title };

  const user = issue.author ?? issue.user;
  const isBot = user?.is_bot === true || user?.type === 'Bot';
  const closedAt = issue.closedAt ?? issue.closed_at;
  return {
    ...getStatus(issue, closedAt),
    key: String(issue.number ?? ''),
    url,
    title,
    description: issue.body ?? '',
    priority: '',
    kind: issue.type?.trim() ?? '',
    labels: issue.labels ?? [],
    version: getVersion(issue),
    affectedVersion: null,
    reporter: isBot ? '' : (user?.login?.trim() ?? ''),
    reporterEmail: '',
    notes: Array.isArray(issue.comments) ? issue.comments : [],
    createdAt: issue.createdAt ?? issue.created_at,
    updatedAt: issue.updatedAt ?? issue.updated_at,
    closedAt,
  };
}

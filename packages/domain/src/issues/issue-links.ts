import { idSchema } from '../records/index.ts';

/** The `scheme` in the phone app's `app.json`. */
const LINK_PREFIX = 'solotracker://';

export type IssueReference = { issueId: string } | { projectName: string; number: number };

export type IssueLink =
  | { action: 'open'; reference: IssueReference }
  | { action: 'new'; title: string; description: string; projectName: string | null };

export function formatIssueLink(issueId: string): string {
  return `${LINK_PREFIX}issue/${issueId}`;
}

/** Reads `issue/<id>`, `issue?project=&number=` and `new?project=&title=&description=`. Returns null for any other URL. */
export function parseIssueLink(url: string): IssueLink | null {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) return null;
  // A `#` is not read as the start of a fragment, because `title=Like #14` is the likelier meaning.
  const [path = '', ...queryParts] = url.slice(LINK_PREFIX.length).split('?');
  const parameters = new URLSearchParams(queryParts.join('?'));
  const [routeName, pathId] = path.split('/').filter(Boolean);
  const projectName = parameters.get('project');

  if (routeName === 'new') {
    const title = parameters.get('title') ?? '';
    return { action: 'new', title, description: parameters.get('description') ?? '', projectName };
  }
  if (routeName !== 'issue') return null;

  const issueId = idSchema.safeParse(pathId).data;
  if (issueId) return { action: 'open', reference: { issueId } };
  const number = Number(parameters.get('number'));
  const hasNumber = Number.isSafeInteger(number) && number > 0;
  return projectName && hasNumber ? { action: 'open', reference: { projectName, number } } : null;
}

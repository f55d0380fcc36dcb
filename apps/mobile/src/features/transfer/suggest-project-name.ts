import type { IssueFile } from '@tracker/client';
import * as z from 'zod';

const MAX_NAME_LENGTH = 80;

const linkedItemSchema = z.object({ url: z.string() });

function findRepositoryName(githubItem: unknown): string | undefined {
  return linkedItemSchema.safeParse(githubItem).data?.url.match(/\/([^/]+)\/issues\/\d+$/)?.[1];
}

/** Prefers the repository's name, because the GitHub export command names every file issues.json. */
export function suggestProjectName(fileName: string, file: IssueFile): string {
  const repositoryName = file.format === 'github' ? findRepositoryName(file.items[0]) : undefined;
  return (repositoryName ?? fileName.replace(/(?<=.)\.\w+$/, '')).slice(0, MAX_NAME_LENGTH);
}

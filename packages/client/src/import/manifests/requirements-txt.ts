import { createEntry, createStructureError, type DependencyScope, type ManifestEntry } from './manifest-entry.ts';

/** PEP 508 without its marker: a name, optional extras, and then a URL or version specifiers. */
const REQUIREMENT_PATTERN = /^([a-z\d][\w.-]*)(?:\[[^\]]*\])?(?:@(.+)|\(?([<>=!~][^()]*)\)?)?$/i;

const DEVELOPMENT_GROUP_PATTERN =
  /(^|[^a-z])(dev|develop|development|tests?|testing|lint|linting|docs?|documentation|types|typing)($|[^a-z])/i;

/** Returns null when `text` is not a requirement. */
export function parseRequirement(text: string, scope: DependencyScope): ManifestEntry | null {
  const [requirement = ''] = text.trim().split(';');
  if (/^[\w.-]+\s+\w/.test(requirement)) return null;
  const [, name, url, versionSpec] = REQUIREMENT_PATTERN.exec(requirement.replace(/\s/g, '')) ?? [];
  return name ? createEntry(name, scope, versionSpec, url) : null;
}

/** `groupName` is the name of an extra or of a requirements file. */
export function getGroupScope(groupName: string): DependencyScope {
  return DEVELOPMENT_GROUP_PATTERN.test(groupName) ? 'development' : 'runtime';
}

function parseLine(line: string, scope: DependencyScope): ManifestEntry[] {
  const [, url, eggName] = /^(?:-e\s+|--editable[\s=]+)?([^\s#]+)#egg=([\w.-]+)/.exec(line) ?? [];
  if (eggName) return [createEntry(eggName, scope, null, url)];

  // Drops an inline comment and options such as --hash.
  const [requirement = ''] = line.split(/(?:^|\s)(?:#|-[-a-z])/);
  const isPathOrUrl = /^([./]|[\w+]+:\/\/|[\w-]+\/)/.test(requirement);
  if (requirement === '' || isPathOrUrl) return [];

  const entry = parseRequirement(requirement, scope);
  if (!entry) throw createStructureError('requirements.txt', `"${line.slice(0, 80)}" is not a requirement`);
  return [entry];
}

export function parseRequirementsTxt(text: string, fileName: string): ManifestEntry[] {
  const scope = getGroupScope(fileName);
  return text
    .replace(/\\[ \t]*\n/g, ' ')
    .split('\n')
    .flatMap((line) => parseLine(line.trim(), scope));
}

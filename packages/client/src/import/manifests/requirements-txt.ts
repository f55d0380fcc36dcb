import { createEntry, createStructureError, type DependencyScope, type ManifestEntry } from './manifest-entry.ts';

/** PEP 508 without its marker: a name, optional extras, and then a URL or version specifiers. */
const REQUIREMENT_PATTERN = /^([a-z\d][\w.-]*)(?:\[[^\]]*\])?(?:@(.+)|\(?([<>=!~][^()]*)\)?)?$/i;

/** Returns null when `text` is not a requirement. */
export function parseRequirement(text: string, scope: DependencyScope): ManifestEntry | null {
  const [requirement = ''] = text.trim().split(';');
  if (/^[\w.-]+\s+\w/.test(requirement)) return null;
  const [, name, url, versionSpec] = REQUIREMENT_PATTERN.exec(requirement.replace(/\s/g, '')) ?? [];
  return name ? createEntry(name, scope, versionSpec, url) : null;
}

function parseLine(line: string): ManifestEntry[] {
  const [, url, eggName] = /^(?:-e\s+|--editable[\s=]+)?([^\s#]+)#egg=([\w.-]+)/.exec(line) ?? [];
  if (eggName) return [createEntry(eggName, 'runtime', null, url)];

  // Drops an inline comment and options such as --hash.
  const [requirement = ''] = line.split(/(?:^|\s)(?:#|-[-a-z])/);
  const isPathOrUrl = /^([./]|[\w+]+:\/\/|[\w-]+\/)/.test(requirement);
  if (requirement === '' || isPathOrUrl) return [];

  const entry = parseRequirement(requirement, 'runtime');
  if (!entry) throw createStructureError('requirements.txt', `"${line.slice(0, 80)}" is not a requirement`);
  return [entry];
}

export function parseRequirementsTxt(text: string): ManifestEntry[] {
  return text
    .replace(/\\[ \t]*\n/g, ' ')
    .split('\n')
    .flatMap((line) => parseLine(line.trim()));
}

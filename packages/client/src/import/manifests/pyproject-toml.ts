import { parse as parseToml } from 'smol-toml';
import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import {
  createEntry,
  createSectionSchema,
  createStructureError,
  type DependencyScope,
  type ManifestEntry,
  parseStructure,
} from './manifest-entry.ts';
import { getGroupScope, parseRequirement } from './requirements-txt.ts';

// A dependency group may also hold `{ include-group = "…" }` tables.
const requirementsSchema = z.array(z.unknown()).transform((items) => items.filter((item) => typeof item === 'string'));

const constraintSchema = z.object({ version: z.string(), git: z.string(), url: z.string() }).partial();
type Constraint = z.output<typeof constraintSchema>;

const poetrySectionSchema = createSectionSchema<Constraint[]>(
  z.union([
    z.string().transform((version) => [{ version }]),
    z.array(constraintSchema),
    constraintSchema.transform((constraint) => [constraint]),
  ]),
);
const poetrySchema = z.object({
  dependencies: poetrySectionSchema,
  'dev-dependencies': poetrySectionSchema,
  group: createSectionSchema(z.object({ dependencies: poetrySectionSchema })),
});

const manifestSchema = z.object({
  project: z
    .object({
      name: z.string().optional(),
      dependencies: requirementsSchema.default([]),
      'optional-dependencies': createSectionSchema(requirementsSchema),
    })
    .optional(),
  'dependency-groups': createSectionSchema(requirementsSchema),
  tool: z
    .object({ poetry: poetrySchema, uv: z.object({ 'dev-dependencies': requirementsSchema.default([]) }) })
    .partial()
    .optional(),
});

function readRequirements(requirements: string[] | undefined, scope: DependencyScope): ManifestEntry[] {
  return (requirements ?? []).map((requirement) => {
    const entry = parseRequirement(requirement, scope);
    if (!entry) throw createStructureError('pyproject.toml', `"${requirement.slice(0, 80)}" is not a requirement`);
    return entry;
  });
}

function readPoetrySection(section: Record<string, Constraint[]> | undefined, scope: DependencyScope): ManifestEntry[] {
  return Object.entries(section ?? {})
    .filter(([name]) => name !== 'python')
    .map(([name, constraints]) => {
      const versionSpec = constraints.flatMap((constraint) => constraint.version ?? []).join(' || ');
      return createEntry(name, scope, versionSpec, constraints[0]?.git ?? constraints[0]?.url);
    });
}

export function parsePyprojectToml(text: string): ManifestEntry[] {
  const manifest = parseStructure(
    'pyproject.toml',
    manifestSchema,
    parseSyntax('TOML', () => parseToml(text)),
  );
  const { project, tool: { poetry, uv } = {} } = manifest;
  const entries = [
    ...readRequirements(project?.dependencies, 'runtime'),
    ...Object.entries(project?.['optional-dependencies'] ?? {}).flatMap(([name, group]) =>
      readRequirements(group, getGroupScope(name)),
    ),
    ...readRequirements(Object.values(manifest['dependency-groups']).flat(), 'development'),
    ...readRequirements(uv?.['dev-dependencies'], 'development'),
    ...readPoetrySection(poetry?.dependencies, 'runtime'),
    ...readPoetrySection(poetry?.['dev-dependencies'], 'development'),
    ...Object.entries(poetry?.group ?? {}).flatMap(([name, group]) =>
      readPoetrySection(group.dependencies, name === 'main' ? 'runtime' : 'development'),
    ),
  ];
  // An extra includes another one by requiring the project itself.
  return entries.filter((entry) => entry.name !== project?.name);
}

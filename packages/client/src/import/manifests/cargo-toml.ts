import { parse as parseToml } from 'smol-toml';
import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import {
  createEntry,
  createSectionSchema,
  type DependencyScope,
  type ManifestEntry,
  parseStructure,
} from './manifest-entry.ts';

const detailsSchema = z
  .object({ version: z.string(), git: z.string(), package: z.string(), workspace: z.boolean() })
  .partial();
type Details = z.output<typeof detailsSchema>;

const sectionSchema = createSectionSchema(
  z.union([z.string().transform((version): Details => ({ version })), detailsSchema]),
);
const sectionsSchema = z.object({
  dependencies: sectionSchema,
  'dev-dependencies': sectionSchema,
  'build-dependencies': sectionSchema,
});
const manifestSchema = sectionsSchema.extend({
  target: createSectionSchema(sectionsSchema),
  workspace: z.object({ dependencies: sectionSchema }).optional(),
});

export function parseCargoToml(text: string): ManifestEntry[] {
  const manifest = parseStructure(
    'Cargo.toml',
    manifestSchema,
    parseSyntax('TOML', () => parseToml(text)),
  );
  const workspaceSection = manifest.workspace?.dependencies ?? {};

  function readSection(section: Record<string, Details>, scope: DependencyScope): ManifestEntry[] {
    return Object.entries(section).map(([name, ownDetails]) => {
      const details = ownDetails.workspace ? workspaceSection[name] : ownDetails;
      return createEntry(details?.package ?? name, scope, details?.version, details?.git);
    });
  }

  const entries = [manifest, ...Object.values(manifest.target)].flatMap((sections) => [
    ...readSection(sections.dependencies, 'runtime'),
    ...readSection(sections['dev-dependencies'], 'development'),
    ...readSection(sections['build-dependencies'], 'development'),
  ]);
  const names = new Set(entries.map((entry) => entry.name));
  return [...entries, ...readSection(workspaceSection, 'runtime').filter((entry) => !names.has(entry.name))];
}

import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import {
  createEntry,
  createSectionSchema,
  type DependencyScope,
  type ManifestEntry,
  parseStructure,
} from './manifest-entry.ts';

const gitSchema = z.union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)]);
const detailsSchema = z.object({ version: z.string(), git: gitSchema }).partial();
type Details = z.output<typeof detailsSchema>;

const emptySectionSchema = z.enum(['', '~', 'null']).transform(() => ({}));
const dependencySchema = z.union([emptySectionSchema, z.string().transform((version) => ({ version })), detailsSchema]);
const sectionSchema = createSectionSchema<Details>(dependencySchema).or(emptySectionSchema).optional();
const manifestSchema = z.object({ dependencies: sectionSchema, dev_dependencies: sectionSchema });

function readSection(section: Record<string, Details> | undefined, scope: DependencyScope): ManifestEntry[] {
  return Object.entries(section ?? {}).map(([name, { version, git }]) => createEntry(name, scope, version, git));
}

export function parsePubspecYaml(text: string): ManifestEntry[] {
  // The failsafe schema keeps the version 1.10 a string. Checking keys for uniqueness takes quadratic time.
  const document = parseSyntax('YAML', () =>
    parseYaml(text, { schema: 'failsafe', uniqueKeys: false, logLevel: 'error' }),
  );
  const manifest = parseStructure('pubspec.yaml', manifestSchema, document);
  return [...readSection(manifest.dependencies, 'runtime'), ...readSection(manifest.dev_dependencies, 'development')];
}

import { parse as parseToml } from 'smol-toml';
import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import { createEntry, createSectionSchema, type ManifestEntry, parseStructure } from './manifest-entry.ts';

const versionSchema = z.union([
  z.string(),
  z.object({ ref: z.string(), strictly: z.string(), require: z.string(), prefer: z.string() }).partial(),
]);

const librarySchema = z.union([
  z.string().transform((coordinates) => {
    const parts = coordinates.split(':');
    return { module: parts.slice(0, 2).join(':'), version: parts[2] };
  }),
  z.object({ module: z.string(), version: versionSchema.optional() }),
  z
    .object({ group: z.string(), name: z.string(), version: versionSchema.optional() })
    .transform(({ group, name, version }) => ({ module: `${group}:${name}`, version })),
]);

const catalogSchema = z.object({
  versions: createSectionSchema(versionSchema),
  libraries: createSectionSchema(librarySchema),
});

/** Reads the libraries of a Gradle version catalog. */
export function parseVersionCatalog(text: string): ManifestEntry[] {
  const { versions, libraries } = parseStructure(
    'libs.versions.toml',
    catalogSchema,
    parseSyntax('TOML', () => parseToml(text)),
  );
  return Object.values(libraries).map((library) => {
    const version =
      typeof library.version === 'object' && library.version.ref ? versions[library.version.ref] : library.version;
    const versionSpec =
      typeof version === 'string' ? version : (version?.strictly ?? version?.require ?? version?.prefer);
    return createEntry(library.module, 'runtime', versionSpec);
  });
}

import * as z from 'zod';

import { ImportError } from '../import-error.ts';

/** In order of precedence, for a dependency that a manifest lists more than once. */
export const DEPENDENCY_SCOPES = ['runtime', 'development', 'indirect'] as const;

export type DependencyScope = (typeof DEPENDENCY_SCOPES)[number];

export interface ManifestEntry {
  name: string;
  versionSpec: string | null;
  sourceUrl: string | null;
  scope: DependencyScope;
}

export function createEntry(
  name: string,
  scope: DependencyScope,
  versionSpec?: string | null,
  sourceUrl?: string | null,
): ManifestEntry {
  return { name: name.trim(), versionSpec: versionSpec?.trim() || null, sourceUrl: sourceUrl?.trim() || null, scope };
}

/** A table of named values that may be absent. */
export function createSectionSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Record<string, Value>> {
  return z
    .record(z.string(), valueSchema)
    .nullish()
    .transform((section) => section ?? {});
}

export function createStructureError(format: string, detail: string): ImportError {
  return new ImportError({ code: 'syntax_invalid', format, detail }, `the file is not a valid ${format}: ${detail}`);
}

export function parseStructure<Structure>(format: string, schema: z.ZodType<Structure>, value: unknown): Structure {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createStructureError(
    format,
    `unexpected value at ${result.error.issues[0]?.path.join('.') || 'the top level'}`,
  );
}

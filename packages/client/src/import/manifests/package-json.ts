import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import {
  createEntry,
  createSectionSchema,
  type DependencyScope,
  type ManifestEntry,
  parseStructure,
} from './manifest-entry.ts';

const sectionSchema = createSectionSchema(z.string());
const manifestSchema = z.object({
  dependencies: sectionSchema,
  optionalDependencies: sectionSchema,
  peerDependencies: sectionSchema,
  devDependencies: sectionSchema,
});

function readSection(section: Record<string, string>, scope: DependencyScope): ManifestEntry[] {
  return Object.entries(section).map(([name, versionSpec]) => createEntry(name, scope, versionSpec));
}

export function parsePackageJson(text: string): ManifestEntry[] {
  const manifest = parseStructure(
    'package.json',
    manifestSchema,
    parseSyntax('JSON', () => JSON.parse(text)),
  );
  return [
    ...readSection(manifest.dependencies, 'runtime'),
    ...readSection(manifest.optionalDependencies, 'runtime'),
    ...readSection(manifest.peerDependencies, 'runtime'),
    ...readSection(manifest.devDependencies, 'development'),
  ];
}

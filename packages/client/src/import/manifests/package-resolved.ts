import * as z from 'zod';

import { parseSyntax } from '../import-error.ts';
import { createEntry, type ManifestEntry, parseStructure } from './manifest-entry.ts';

const versionSchema = z
  .object({ version: z.string().nullish(), branch: z.string().nullish(), revision: z.string().nullish() })
  .transform(({ version, branch, revision }) => version ?? branch ?? revision);

const formatOnePinSchema = z.object({
  package: z.string(),
  repositoryURL: z.string().optional(),
  state: versionSchema,
});
const pinSchema = z.object({ identity: z.string(), location: z.string().optional(), state: versionSchema });
const manifestSchema = z.union([
  z.object({ pins: z.array(pinSchema) }),
  z.object({ object: z.object({ pins: z.array(formatOnePinSchema) }) }),
]);

export function parsePackageResolved(text: string): ManifestEntry[] {
  const manifest = parseStructure(
    'Package.resolved',
    manifestSchema,
    parseSyntax('JSON', () => JSON.parse(text)),
  );
  if ('pins' in manifest)
    return manifest.pins.map((pin) => createEntry(pin.identity, 'runtime', pin.state, pin.location));
  return manifest.object.pins.map((pin) => createEntry(pin.package, 'runtime', pin.state, pin.repositoryURL));
}

import { getUniquenessKey } from '@tracker/domain';

import { ImportError } from '../import-error.ts';
import { assertRowCount, MAX_IMPORT_ROWS, readText } from '../read-text.ts';
import { parseCargoToml } from './cargo-toml.ts';
import { parseGoMod } from './go-mod.ts';
import { DEPENDENCY_SCOPES, type ManifestEntry } from './manifest-entry.ts';
import { parsePackageJson } from './package-json.ts';
import { parsePackageResolved } from './package-resolved.ts';
import { parsePubspecYaml } from './pubspec-yaml.ts';
import { parsePyprojectToml } from './pyproject-toml.ts';
import { parseRequirementsTxt } from './requirements-txt.ts';
import { parseVersionCatalog } from './version-catalog.ts';

// The patterns allow for what a download adds to a name, as in "package (1).json" or "go.mod.txt".
const FORMATS = [
  { fileName: 'package.json', pattern: /package(?!-lock|\.resolved).*\.json/i, parseText: parsePackageJson },
  { fileName: 'Cargo.toml', pattern: /cargo.*\.toml/i, parseText: parseCargoToml },
  { fileName: 'pyproject.toml', pattern: /pyproject.*\.toml/i, parseText: parsePyprojectToml },
  { fileName: 'requirements.txt', pattern: /requirements.*\.(txt|in)/i, parseText: parseRequirementsTxt },
  { fileName: 'go.mod', pattern: /go.*\.mod/i, parseText: parseGoMod },
  { fileName: 'Package.resolved', pattern: /\.resolved/i, parseText: parsePackageResolved },
  { fileName: 'pubspec.yaml', pattern: /pubspec.*\.ya?ml/i, parseText: parsePubspecYaml },
  { fileName: 'libs.versions.toml', pattern: /versions.*\.toml/i, parseText: parseVersionCatalog },
];

export const MANIFEST_FILE_NAMES = FORMATS.map((format) => format.fileName);

/** Keeps the entry of the most direct scope. Within one scope, different version specs are alternatives. */
function mergeEntries(first: ManifestEntry, second: ManifestEntry): ManifestEntry {
  if (first.scope !== second.scope)
    return DEPENDENCY_SCOPES.indexOf(first.scope) < DEPENDENCY_SCOPES.indexOf(second.scope) ? first : second;
  if (first.versionSpec === second.versionSpec) return first;
  return { ...first, versionSpec: [first.versionSpec, second.versionSpec].filter(Boolean).join(' || ') };
}

/** Returns each dependency once. `fileName` selects the format. Throws `ImportError`. */
export function parseManifest(bytes: Uint8Array, fileName: string): ManifestEntry[] {
  const format = FORMATS.find(({ pattern }) => pattern.test(fileName));
  if (!format)
    throw new ImportError(
      { code: 'format_unsupported' },
      `${fileName} is not a supported manifest: ${MANIFEST_FILE_NAMES.join(', ')}`,
    );

  const text = readText(bytes);
  assertRowCount(text.trimEnd().split('\n', MAX_IMPORT_ROWS + 1).length);

  const entries = new Map<string, ManifestEntry>();
  for (const entry of format.parseText(text, fileName)) {
    const key = getUniquenessKey(entry.name);
    const earlierEntry = entries.get(key);
    if (key !== '') entries.set(key, earlierEntry ? mergeEntries(earlierEntry, entry) : entry);
  }
  return [...entries.values()];
}

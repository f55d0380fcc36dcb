import { crc32 } from '@exodus/bytes/crc.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import {
  emailAddressSchema,
  MAX_LABEL_LENGTH as MAX_VERSION_LABEL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  type NewFields,
  parseIssueLink,
  parseLabels,
  type Priority,
  replaceInvalidCharacters,
  type StageTransition,
} from '@tracker/domain';

import { shortenText } from '../shorten-text.ts';
import { findPriority, findSeedKindId } from './presets.ts';

const MAX_TITLE_LENGTH = 120;
const MAX_KIND_NAME_LENGTH = 30;
const MAX_REPORTER_NAME_LENGTH = 80;
const MAX_LABEL_LENGTH = 50;
const MAX_LABEL_COUNT = 100;
const MAX_KEY_PREFIX_LENGTH = 150;
const EXCERPT_LENGTH = 2000;
const ISSUE_URL_PATTERN = /\/(issues|work_items)\/\d+$/;

export interface SourceVersion extends Pick<NewFields<'versions'>, 'targetDate' | 'releasedAt'> {
  name: string;
  description?: string;
}

interface ImportedNote {
  body: string;
  createdAt: string | null;
}

/** One issue as a file states it, before the limits of the data model apply. An absent text is empty. */
export interface SourceIssue extends StageTransition {
  /** The number or key in the source, such as `14` or `INV-14`. */
  key: string;
  url: string;
  title: string;
  description: string;
  priority: string;
  kind: string;
  labels: string[];
  version: SourceVersion | null;
  affectedVersion: SourceVersion | null;
  reporter: string;
  reporterEmail: string;
  notes: ImportedNote[];
  createdAt: string | null;
  updatedAt: string | null;
  closedAt: string | null;
}

export interface ImportedVersion extends SourceVersion {
  label: string;
  notes: string;
}

export interface ImportedIssue
  extends
    StageTransition,
    Pick<SourceIssue, 'title' | 'description' | 'labels' | 'notes' | 'createdAt' | 'updatedAt' | 'closedAt'> {
  importKey: string;
  /** The id of the issue that this app exported the row from. */
  exportedIssueId: string | null;
  number: number | null;
  priority: Priority;
  kindName: string | null;
  version: ImportedVersion | null;
  affectedVersion: ImportedVersion | null;
  reporter: { name: string; email: string | null; notes: string } | null;
  /** Texts that exceed the longest field. They become attachments. */
  textFiles: { fileName: string; text: string }[];
}

export interface SkippedRow {
  /** The row as a spreadsheet numbers it, or the position in a JSON array. Both start at 1. */
  rowNumber: number;
  reason:
    | 'title_missing'
    | 'pull_request'
    | 'date_invalid'
    | 'too_many_cells'
    | 'field_invalid'
    | 'duplicate_row'
    | 'total_row';
  /** The value that identifies the problem. */
  value: string;
}

function findExportedIssueId(url: string): string | null {
  const link = parseIssueLink(url);
  return link?.action === 'open' && 'issueId' in link.reference ? link.reference.issueId : null;
}

function isIssueUrl(url: string): boolean {
  return ISSUE_URL_PATTERN.test(url) || findExportedIssueId(url) !== null;
}

export function hasSourceIdentity({ key, url }: SourceIssue): boolean {
  return key !== '' || isIssueUrl(url);
}

/** A URL or a key such as `INV-2` is global. A bare number is not, so two spreadsheets are told apart by title. */
function createImportKey(source: SourceIssue, number: number | null): string {
  const { key, url, title, description } = source;
  let identity = key === '' ? `${title} ${description}` : `${number ?? key} ${title}`;
  if (isIssueUrl(url)) identity = url;
  else if (/^[a-z]\w*-\d+$/i.test(key)) identity = key;

  // Saving the file from another program may change its white space and Unicode form.
  const normalizedIdentity = replaceInvalidCharacters(identity).normalize().replace(/\s+/g, ' ').trim();
  return `${shortenText(normalizedIdentity, MAX_KEY_PREFIX_LENGTH)} ${crc32(utf8ToBytes(normalizedIdentity)).toString(16)}`;
}

/** `namesByLabel` holds the file's labels so far, which keeps long names with a common beginning apart. */
function convertVersion(version: SourceVersion | null, namesByLabel: Map<string, string>): ImportedVersion | null {
  if (!version) return null;
  let label = shortenText(version.name, MAX_VERSION_LABEL_LENGTH);
  if ((namesByLabel.get(label) ?? version.name) !== version.name) {
    const suffix = ` ${crc32(utf8ToBytes(version.name)).toString(36)}`;
    label = shortenText(version.name, MAX_VERSION_LABEL_LENGTH - suffix.length) + suffix;
  }
  namesByLabel.set(label, version.name);
  const notes = [label !== version.name && version.name, version.description].filter(Boolean).join('\n\n');
  return { ...version, label, notes };
}

function convertReporter({ reporter, reporterEmail }: SourceIssue): ImportedIssue['reporter'] {
  const fullName = reporter || reporterEmail;
  if (fullName === '') return null;
  const name = shortenText(fullName, MAX_REPORTER_NAME_LENGTH);
  const address = reporterEmail || reporter;
  const email = address.includes('@') ? (emailAddressSchema.safeParse(address).data ?? null) : null;
  const notes = [name !== fullName && fullName, email === null && reporterEmail].filter(Boolean).join('\n');
  return { name, email, notes };
}

function findPriorityLabel(labels: string[]): Priority | undefined {
  const values = labels.flatMap((label) => /^(?:priority\W+(.+)|(p\d))$/i.exec(label)?.slice(1).join('') ?? []);
  return values.map(findPriority).find(Boolean);
}

/** Fits an issue to the data model. Whatever does not fit its own field is kept in the description or in a file. */
export function convertSourceIssue(source: SourceIssue, versionNamesByLabel: Map<string, string>): ImportedIssue {
  const { stage, resolution, createdAt, updatedAt, closedAt } = source;
  const textFiles: ImportedIssue['textFiles'] = [];

  function fitLongText(text: string, fileName: string): string {
    if (text.length <= MAX_LONG_TEXT_LENGTH) return text;
    textFiles.push({ fileName, text });
    return `The whole text is in the attachment ${fileName}.\n\n${shortenText(text, EXCERPT_LENGTH)}`;
  }

  function fitNotes<Annotated extends { notes: string }>(value: Annotated | null, fileName: string): Annotated | null {
    return value && { ...value, notes: fitLongText(value.notes, fileName) };
  }

  const number = Number(/^(?:#|[a-z]\w*-)?(\d{1,9})(?:\.0+)?$/i.exec(source.key)?.[1]) || null;
  const title = shortenText(source.title.replace(/\s+/g, ' '), MAX_TITLE_LENGTH);
  const sourceLabels = parseLabels(source.labels.join().replaceAll('\n', ','));
  const kindLabel = source.kind === '' ? sourceLabels.find(findSeedKindId) : undefined;
  const allLabels = sourceLabels.filter((label) => label !== kindLabel);
  const labels = allLabels.slice(0, MAX_LABEL_COUNT).map((label) => shortenText(label, MAX_LABEL_LENGTH));
  const priority = findPriority(source.priority);
  const paragraphs = [
    source.title.length > MAX_TITLE_LENGTH && source.title,
    source.description,
    source.kind.length > MAX_KIND_NAME_LENGTH && `Kind: ${source.kind}`,
    !priority && source.priority !== '' && `Priority: ${source.priority}`,
    labels.join() !== allLabels.join() && `Labels: ${allLabels.join(', ')}`,
  ];

  return {
    importKey: createImportKey(source, number),
    exportedIssueId: findExportedIssueId(source.url),
    number,
    title,
    description: fitLongText(paragraphs.filter(Boolean).join('\n\n'), 'description.txt'),
    stage,
    resolution,
    priority: priority ?? findPriorityLabel(labels) ?? 'normal',
    kindName: shortenText(kindLabel ?? source.kind, MAX_KIND_NAME_LENGTH) || null,
    labels,
    version: fitNotes(convertVersion(source.version, versionNamesByLabel), 'version.txt'),
    affectedVersion: fitNotes(convertVersion(source.affectedVersion, versionNamesByLabel), 'affected-version.txt'),
    reporter: fitNotes(convertReporter(source), 'reporter.txt'),
    notes: source.notes.map((note, index) => ({ ...note, body: fitLongText(note.body, `note-${index + 1}.txt`) })),
    createdAt,
    updatedAt,
    closedAt,
    textFiles,
  };
}

import { getJournalEntryDate, type JournalEntry } from '@tracker/domain';
import sql from 'sql-template-tag';

import type { FileStore } from '../attachments/index.ts';
import { createProgressReporter, type TaskOptions } from '../import/task-progress.ts';
import type { RecordStore } from '../store/record-store.ts';
import { writeExportFile } from './export-file.ts';
import { readRecordPages } from './record-pages.ts';

async function formatEntry(store: RecordStore, entry: JournalEntry): Promise<string> {
  const project = await store.findRecord('projects', entry.projectId);
  const version = await store.findRecord('versions', entry.versionId);
  const issue = await store.findRecord('issues', entry.issueId);
  const date = getJournalEntryDate(entry);
  const details = [entry.category, project?.name, version?.label, issue && `#${issue.number}`]
    .filter(Boolean)
    .join(' · ');

  const blocks = [`## ${date} ${entry.title}`.trimEnd(), details && `> ${details}`, entry.body];
  return `\n${blocks.filter(Boolean).join('\n\n')}\n`;
}

async function* generateMarkdown(store: RecordStore, options: TaskOptions): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  yield encoder.encode('# Journal\n');

  const rowIdQuery = sql`SELECT row_id FROM journal_entries ORDER BY written_at DESC`;
  for await (const entries of readRecordPages<JournalEntry>(store, rowIdQuery, createProgressReporter(options))) {
    const sections = await Promise.all(entries.map((entry) => formatEntry(store, entry)));
    yield encoder.encode(sections.join(''));
  }
}

/** Writes the journal as one Markdown file, newest entry first. Returns its URI. */
export function exportJournalMarkdown(
  store: RecordStore,
  fileStore: FileStore,
  options: TaskOptions = {},
): Promise<string> {
  return writeExportFile(store, fileStore, { baseName: 'journal', extension: 'md' }, generateMarkdown(store, options));
}

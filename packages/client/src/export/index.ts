export { exportIssuesCsv } from './issues-csv.ts';
export { exportJournalMarkdown } from './journal-markdown.ts';

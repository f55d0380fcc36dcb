import { type NewFields, SEED_KIND_IDS } from '@tracker/domain';

const { bug, featureRequest, task } = SEED_KIND_IDS;

/** `day` and `targetDay` count from today, so the past is negative. */
export interface SampleIssue extends Omit<NewFields<'issues'>, 'projectId' | 'number'> {
  day: number;
  version?: string;
  reporter?: string;
  notes?: string[];
}

export interface SampleVersion extends Omit<NewFields<'versions'>, 'projectId'> {
  targetDay: number;
  builds?: { number: string; day: number; environments: string[] }[];
}

export interface SampleProject {
  name: string;
  description: string;
  deliverables: { name: string; kind: string }[];
  dependencies: { name: string; versionSpec: string }[];
  environments: string[];
  versions: SampleVersion[];
  issues: SampleIssue[];
  journalEntries: (Pick<NewFields<'journal_entries'>, 'title' | 'body' | 'category'> & { day: number })[];
}

export const SAMPLE_REPORTERS = [
  { name: 'Beta tester', email: 'beta-tester@example.com' },
  { name: 'Sailing club', email: 'sailing-club@example.com' },
  { name: 'Accounting customer', email: 'accounting@example.com' },
];

const TIDEPOOL: SampleProject = {
  name: 'Tidepool',
  description: 'Tide tables for iOS and Android',
  deliverables: [
    { name: 'iOS app', kind: 'app' },
    { name: 'Android app', kind: 'app' },
  ],
  dependencies: [
    { name: 'expo', versionSpec: '58.1.4' },
    { name: 'date-fns', versionSpec: '^4.4.0' },
    { name: 'zod', versionSpec: '^4.7.3' },
  ],
  environments: ['Beta track', 'App stores'],
  versions: [
    { label: '1.9.0', status: 'released', targetDay: -48 },
    {
      label: '1.9.1',
      status: 'released',
      targetDay: -26,
      notes: 'Fixes tide times on the night that the clocks change.',
      builds: [{ number: '84', day: -26, environments: ['Beta track', 'App stores'] }],
    },
    {
      label: '1.10',
      status: 'in_progress',
      targetDay: 22,
      builds: [{ number: '88', day: -1, environments: ['Beta track'] }],
    },
    { label: '2.0', status: 'planned', targetDay: 90 },
  ],
  issues: [
    { day: -70, title: 'Favourite stations', kindId: featureRequest, stage: 'closed', version: '1.9.0' },
    { day: -46, title: 'Tides are an hour off after DST', kindId: bug, stage: 'closed', version: '1.9.1' },
    {
      day: -32,
      title: 'Show heights in feet',
      kindId: featureRequest,
      stage: 'closed',
      version: '1.10',
      reporter: 'Sailing club',
    },
    { day: -28, title: 'Chart labels overlap', kindId: bug, stage: 'closed', version: '1.10', labels: ['ui'] },
    {
      day: -24,
      title: 'Search ignores accents',
      kindId: bug,
      stage: 'closed',
      version: '1.10',
      reporter: 'Beta tester',
    },
    { day: -19, title: 'Move to the new SDK', kindId: task, stage: 'closed', version: '1.10' },
    { day: -14, title: 'Sunrise and sunset times', kindId: featureRequest, stage: 'closed', version: '1.10' },
    { day: -13, title: 'Watch app', kindId: featureRequest, priority: 'low', version: '2.0' },
    { day: -12, title: 'Update station data', kindId: task, stage: 'testing', priority: 'high', version: '1.10' },
    { day: -9, title: 'Moon phase on the week view', kindId: featureRequest, stage: 'coding', version: '1.10' },
    { day: -6, title: "Widget shows yesterday's tide", kindId: bug, version: '1.10', labels: ['widget'] },
    {
      day: -3,
      title: 'Crash on empty config',
      kindId: bug,
      stage: 'analysis',
      priority: 'critical',
      version: '1.10',
      reporter: 'Beta tester',
      description: 'Launch fails after a reinstall.\n\n```\nTypeError: config.station is undefined\n```',
      notes: ['The default station is only written by onboarding, which a restored backup skips.'],
    },
  ],
  journalEntries: [
    { day: -1, title: 'Test the first launch', body: 'Every test started from a saved config.', category: 'lesson' },
    { day: -25, title: 'Shipped without a beta', body: '1.9.0 needed a fix within days.', category: 'failure' },
    { day: -29, title: 'Pricing notes', body: 'A one-time price fits a tide app.' },
  ],
};

const LOGSIFT: SampleProject = {
  name: 'logsift',
  description: 'Rust CLI for log triage',
  deliverables: [{ name: 'logsift', kind: 'CLI' }],
  dependencies: [
    { name: 'clap', versionSpec: '4.5' },
    { name: 'regex', versionSpec: '1.11' },
  ],
  environments: ['crates.io'],
  versions: [
    {
      label: '0.4.0',
      status: 'released',
      targetDay: -40,
      builds: [{ number: '12', day: -40, environments: ['crates.io'] }],
    },
    { label: '0.5.0', status: 'in_progress', targetDay: 35 },
  ],
  issues: [
    { day: -30, title: 'Stream large files', kindId: featureRequest, stage: 'closed', version: '0.5.0' },
    { day: -16, title: 'Publish a Homebrew formula', kindId: task, version: '0.5.0' },
    { day: -10, title: 'Colour codes leak into piped output', kindId: bug, stage: 'data_gathering', version: '0.5.0' },
    { day: -5, title: 'Read gzip files from stdin', kindId: featureRequest, stage: 'coding', version: '0.5.0' },
  ],
  journalEntries: [
    { day: -3, title: 'Streaming parser is 4× faster', body: 'Dropping the line buffer did it.', category: 'success' },
  ],
};

const INVOICE_API: SampleProject = {
  name: 'Invoice API',
  description: 'Billing service',
  deliverables: [{ name: 'API server', kind: 'service' }],
  dependencies: [
    { name: 'fastify', versionSpec: '^5.12.0' },
    { name: 'zod', versionSpec: '^3.25.0' },
  ],
  environments: ['Staging', 'Production'],
  versions: [
    {
      label: '3.1',
      status: 'released',
      targetDay: -12,
      builds: [{ number: '310', day: -12, environments: ['Staging', 'Production'] }],
    },
    { label: '3.2', status: 'planned', targetDay: 14 },
  ],
  issues: [
    { day: -27, title: 'Total ignores the discount', kindId: bug, stage: 'closed', version: '3.1' },
    { day: -15, title: 'Rotate the signing key', kindId: task, stage: 'closed', version: '3.2' },
    { day: -11, title: 'Send payment reminders', kindId: featureRequest, version: '3.2' },
    {
      day: -4,
      title: 'VAT rounds the wrong way on credit notes in CHF',
      kindId: bug,
      stage: 'data_gathering',
      priority: 'high',
      version: '3.2',
      reporter: 'Accounting customer',
    },
  ],
  journalEntries: [],
};

export const SAMPLE_PROJECTS = [TIDEPOOL, LOGSIFT, INVOICE_API];

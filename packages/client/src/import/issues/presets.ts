import {
  normalizeSearchText,
  type Priority,
  type Resolution,
  SEED_KIND_IDS,
  type Stage,
  type StageTransition,
} from '@tracker/domain';

export const ISSUE_COLUMNS = [
  'title',
  'description',
  'key',
  'url',
  'status',
  'statusCategory',
  'resolution',
  'priority',
  'kind',
  'labels',
  'version',
  'affectedVersion',
  'reporter',
  'reporterEmail',
  'comment',
  'createdAt',
  'updatedAt',
  'closedAt',
] as const;

export type IssueColumn = (typeof ISSUE_COLUMNS)[number];

type Synonyms<Key extends string> = Partial<Record<Key, string[]>>;

export interface Preset {
  /** Null for a file of no known product. */
  productName: string | null;
  /** A file with all of these headers is the product's export. */
  identifyingHeaders: string[];
  /** Header names in order of preference. They precede those of `GENERIC_PRESET`. */
  columns: Synonyms<IssueColumn>;
  stages: Synonyms<Exclude<Stage, 'closed'>>;
  resolutions: Synonyms<Resolution>;
  priorities: Synonyms<Priority>;
}

/** The values of a ticked "Done" column. */
const CHECKED_VALUES = ['Yes', 'True', 'x'];

export const GENERIC_PRESET: Preset = {
  productName: null,
  identifyingHeaders: [],
  columns: {
    title: ['Title', 'Summary', 'Subject', 'Issue title', 'Task name', 'Name', 'Task', 'Issue', 'Item'],
    description: ['Description', 'Body', 'Details', 'Notes'],
    key: ['Number', 'Key', 'ID', 'Issue number', 'Issue key', 'Issue ID', 'Issue #', 'Bug ID', '#', 'No'],
    url: ['URL'],
    status: ['Stage', 'Status', 'State', 'Done'],
    resolution: ['Resolution'],
    priority: ['Priority', 'Prio', 'Severity'],
    kind: ['Kind', 'Issue type', 'Type'],
    labels: ['Labels', 'Label', 'Tags', 'Component', 'Components'],
    version: ['Version', 'Milestone', 'Release', 'Fix version', 'Fixed in', 'Target version'],
    affectedVersion: ['Found in'],
    reporter: ['Reporter', 'Author', 'Creator', 'Reported by', 'Created by'],
    reporterEmail: ['Reporter e-mail', 'E-mail'],
    comment: ['Comment', 'Comments', 'Note', 'Notes'],
    createdAt: [
      'Created',
      'Created at',
      'Created on',
      'Created date',
      'Created time',
      'Date created',
      'Date reported',
      'Opened',
      'Date',
    ],
    updatedAt: ['Updated', 'Updated at', 'Last updated', 'Last modified'],
    closedAt: ['Closed at', 'Closed on', 'Closed date', 'Completed at', 'Resolved'],
  },
  stages: {
    reported: ['Reported', 'Open', 'Opened', 'New', 'To do', 'Backlog', 'Reopened', 'Not started', 'No', 'False'],
    data_gathering: ['Data gathering', 'Needs info'],
    analysis: ['Analysis', 'Investigating'],
    coding: ['Coding', 'In progress', 'Doing', 'Started', 'WIP'],
    testing: ['Testing', 'Review', 'QA'],
  },
  resolutions: {
    fixed: [
      'Fixed',
      'Closed',
      'Done',
      'Resolved',
      'Completed',
      'Complete',
      'Finished',
      'Shipped',
      'Released',
      ...CHECKED_VALUES,
    ],
    wont_fix: ["Won't fix", 'Not planned', 'Cancelled', 'Rejected', 'Invalid', 'Not a bug', 'By design', 'Obsolete'],
    duplicate: ['Duplicate'],
    cannot_reproduce: ['Cannot reproduce', "Can't reproduce"],
  },
  priorities: {
    low: ['Low', 'P3', 'P4'],
    normal: ['Normal', 'Medium', 'None', 'P2'],
    high: ['High', 'P1'],
    critical: ['Critical', 'P0'],
  },
};

export const PRESETS: Preset[] = [
  {
    productName: 'Jira',
    identifyingHeaders: ['Summary', 'Issue key'],
    columns: {
      key: ['Issue key'],
      status: ['Status'],
      statusCategory: ['Status Category'],
      version: ['Fix versions'],
      affectedVersion: ['Affects versions'],
    },
    stages: { reported: ['Selected for Development'] },
    resolutions: { wont_fix: ["Won't Do", 'Declined'] },
    priorities: { low: ['Lowest', 'Minor', 'Trivial'], high: ['Major'], critical: ['Highest', 'Blocker'] },
  },
  {
    productName: 'Linear',
    identifyingHeaders: ['ID', 'Team', 'Title', 'Canceled'],
    columns: { version: ['Project Milestone'], closedAt: ['Completed', 'Canceled'] },
    stages: { reported: ['Triage'], testing: ['In Review'] },
    resolutions: { wont_fix: ['Canceled'] },
    priorities: { normal: ['No priority'], critical: ['Urgent'] },
  },
  {
    productName: 'GitLab',
    identifyingHeaders: ['Title', 'Created At (UTC)'],
    columns: {
      key: ['IID', 'Issue ID'],
      status: ['State'],
      createdAt: ['Created At (UTC)'],
      updatedAt: ['Updated At (UTC)'],
      closedAt: ['Closed At (UTC)'],
    },
    stages: {},
    resolutions: {},
    priorities: {},
  },
  GENERIC_PRESET,
];

const KIND_SYNONYMS: Synonyms<string> = {
  [SEED_KIND_IDS.bug]: ['Bug', 'Defect', 'Type: bug'],
  [SEED_KIND_IDS.featureRequest]: [
    'Feature request',
    'Feature',
    'New feature',
    'Enhancement',
    'Improvement',
    'Story',
    'Type: feature',
  ],
  [SEED_KIND_IDS.task]: ['Task', 'Sub-task', 'Chore'],
};

/** Headers and values match regardless of case, accents, spaces and punctuation. */
export function getMatchKey(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}#]/gu, '');
}

function createLookup<Key extends string>(synonymSets: Synonyms<Key>[]): (text: string) => Key | undefined {
  const entries = synonymSets.flatMap((synonyms) => Object.entries(synonyms) as [Key, string[]][]);
  const keysByName = new Map(entries.flatMap(([key, names]) => names.map((name) => [getMatchKey(name), key])));
  return (text) => keysByName.get(getMatchKey(text));
}

// Values of every product are recognized in every file, since people copy them into their own spreadsheets.
export const findResolution = createLookup(PRESETS.map((preset) => preset.resolutions));
export const findPriority = createLookup(PRESETS.map((preset) => preset.priorities));
export const findSeedKindId = createLookup([KIND_SYNONYMS]);
export const findKnownColumn = createLookup(PRESETS.map((preset) => preset.columns));
const findOpenStage = createLookup(PRESETS.map((preset) => preset.stages));

export function findStatus(text: string): StageTransition | undefined {
  const stage = findOpenStage(text);
  if (stage) return { stage, resolution: null };
  const resolution = findResolution(text);
  return resolution && { stage: 'closed', resolution };
}

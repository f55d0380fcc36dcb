import { JOURNAL_CATEGORIES, PRIORITIES, type RecordType, VERSION_STATUSES } from '@tracker/domain';

import type { CommandContext } from './command-context.ts';

/** Settings and text conflicts have commands of their own. */
export type EntityType = Exclude<RecordType, 'settings' | 'text_conflicts'>;

/** Random values for the editable fields of each entity. */
export const FIELD_GENERATORS: Record<EntityType, (context: CommandContext) => object | Promise<object>> = {
  issue_kinds: (context) => ({ name: context.pickLabel(), sortOrder: context.random.getInteger(0, 5) }),
  reporters: (context) => ({ name: context.pickLabel(), notes: context.createText() }),
  projects: (context) => ({
    name: context.pickLabel(),
    description: context.createText(),
    archived: context.pickBoolean(),
  }),
  deliverables: (context) => ({ name: context.pickLabel(), notes: context.createText() }),
  dependencies: (context) => ({ versionSpec: context.pickLabel(), notes: context.createText() }),
  environments: (context) => ({ name: context.pickLabel(), description: context.createText() }),
  versions: (context) => ({
    label: context.pickLabel(),
    status: context.random.pickItem(VERSION_STATUSES),
    notes: context.createText(),
  }),
  builds: async (context) => ({
    number: context.pickLabel(),
    notes: context.createText(),
    deliverableIds: await context.pickIds('deliverables'),
  }),
  deployments: (context) => ({ note: context.createText() }),
  issues: async (context) => ({
    title: context.pickLabel(),
    description: context.createText(),
    priority: context.random.pickItem(PRIORITIES),
    labels: [context.pickLabel()],
    kindId: await context.pickId('issue_kinds'),
    versionId: await context.pickOptionalId('versions'),
    affectedVersionId: await context.pickOptionalId('versions'),
    reporterId: await context.pickOptionalId('reporters'),
  }),
  issue_notes: (context) => ({ body: context.createText() }),
  stage_changes: (context) => ({ note: context.createText() }),
  attachments: (context) => ({ fileName: context.pickLabel() }),
  email_logs: async (context) => ({ reporterId: await context.pickOptionalId('reporters') }),
  journal_entries: async (context) => ({
    body: context.createText(),
    category: context.random.pickItem(JOURNAL_CATEGORIES),
    projectId: await context.pickOptionalId('projects'),
    versionId: await context.pickOptionalId('versions'),
    issueId: await context.pickOptionalId('issues'),
  }),
};

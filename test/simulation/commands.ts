import {
  createBuild,
  createDeliverable,
  createDependency,
  createEnvironment,
  createIssue,
  createJournalEntry,
  createProject,
  createReporter,
  createVersion,
  deleteIssues,
  deleteRecord,
  observeRecentDeletions,
  purgeRecords,
  type RecordStore,
  reopenIssue,
  resolveTextConflict,
  restoreRecords,
  setAllowStageSkip,
  setFeatureEnabled,
  updateBuild,
  updateDeliverable,
  updateDependency,
  updateEnvironment,
  updateIssue,
  updateJournalEntry,
  updateProject,
  updateReporter,
  updateVersion,
} from '@tracker/client';
import { type RecordType, RELATIONS } from '@tracker/domain';
import { REQUIRED_FIELDS } from '@tracker/domain/test';
import { firstValueFrom } from 'rxjs';

import type { CommandContext } from './command-context.ts';
import {
  addNote,
  closeAsDuplicate,
  customizeStage,
  editIssuesInBulk,
  editNote,
  editStageChangeNote,
  moveIssue,
} from './issue-commands.ts';
import { type EntityType, FIELD_GENERATORS } from './random-fields.ts';
import { deployBuild, emailReporter, releaseRandomVersion, replaceDeployment } from './release-commands.ts';

const ENTITY_TYPES = Object.keys(FIELD_GENERATORS) as EntityType[];

interface EntityCommands {
  create(store: RecordStore, fields: object): Promise<unknown>;
  update(store: RecordStore, id: string, changes: object): Promise<unknown>;
}

/** The other entities are written with `insertRecord` and `updateRecord`. */
const ENTITY_COMMANDS: Partial<Record<EntityType, EntityCommands>> = {
  projects: { create: createProject, update: updateProject },
  deliverables: { create: createDeliverable, update: updateDeliverable },
  dependencies: { create: createDependency, update: updateDependency },
  environments: { create: createEnvironment, update: updateEnvironment },
  versions: { create: createVersion, update: updateVersion },
  builds: { create: createBuild, update: updateBuild },
  issues: { create: createIssue, update: updateIssue },
  reporters: { create: createReporter, update: updateReporter },
  journal_entries: { create: createJournalEntry, update: updateJournalEntry },
};

function updateRecord(store: RecordStore, type: RecordType, id: string, changes: object) {
  return store.runTransaction(async (transaction) =>
    transaction.updateRecord(await transaction.getRecord(type, id), changes),
  );
}

export async function createEntity(context: CommandContext, type: EntityType) {
  const fields = { ...REQUIRED_FIELDS[type], ...(await FIELD_GENERATORS[type](context)) };
  for (const relation of RELATIONS) {
    if (relation.type === type && relation.onDelete === 'cascade')
      fields[relation.field] = await context.pickId(relation.targetType);
  }
  const commands = ENTITY_COMMANDS[type];
  if (commands) await commands.create(context.store, fields);
  else await context.store.runTransaction((transaction) => transaction.insertRecord(type, fields));
}

async function editEntity(context: CommandContext, type: EntityType) {
  const id = await context.pickId(type);
  const fields = await FIELD_GENERATORS[type](context);
  const changes = Object.fromEntries(Object.entries(fields).filter(() => context.pickBoolean()));
  const commands = ENTITY_COMMANDS[type];
  if (commands) await commands.update(context.store, id, changes);
  else await updateRecord(context.store, type, id, changes);
}

async function deleteEntity(context: CommandContext) {
  const type = context.random.pickItem(ENTITY_TYPES);
  await deleteRecord(context.store, type, await context.pickId(type));
}

async function pickListedDeletionIds({ store, random }: CommandContext) {
  const deletion = random.pickItem(await firstValueFrom(observeRecentDeletions(store, 50)));
  return deletion ? [deletion.record.id] : [];
}

/** Any deletion, also one that another device made or that has been purged since. */
function undoDeletion({ store, random, history }: CommandContext) {
  return restoreRecords(store, [random.pickItem([...history.deletedIds])]);
}

function toggleFeature(context: CommandContext) {
  return setFeatureEnabled(context.store, context.random.pickItem(['journal', 'versions']), context.pickBoolean());
}

async function resolveConflict(context: CommandContext) {
  const choice = context.random.pickItem(['current', 'other', 'both'] as const);
  await resolveTextConflict(context.store, await context.pickId('text_conflicts'), choice);
}

/** To add a command, add a row. `weight` is its relative frequency. It may throw a `RuleViolationError`. */
export const COMMANDS: { weight: number; run(context: CommandContext): Promise<unknown> }[] = [
  { weight: 6, run: (context) => createEntity(context, context.random.pickItem(ENTITY_TYPES)) },
  { weight: 8, run: (context) => createEntity(context, context.random.pickItem(['issues', 'versions', 'builds'])) },
  { weight: 8, run: (context) => editEntity(context, context.random.pickItem(ENTITY_TYPES)) },
  { weight: 10, run: (context) => editEntity(context, context.random.pickItem(['issues', 'journal_entries'])) },
  { weight: 5, run: deleteEntity },
  { weight: 2, run: undoDeletion },
  { weight: 2, run: async (context) => restoreRecords(context.store, await pickListedDeletionIds(context)) },
  { weight: 3, run: async (context) => purgeRecords(context.store, await pickListedDeletionIds(context)) },
  { weight: 2, run: moveIssue },
  { weight: 1, run: closeAsDuplicate },
  { weight: 1, run: async (context) => reopenIssue(context.store, await context.pickId('issues')) },
  { weight: 1, run: addNote },
  { weight: 2, run: editNote },
  { weight: 1, run: editStageChangeNote },
  { weight: 2, run: editIssuesInBulk },
  { weight: 1, run: async (context) => deleteIssues(context.store, await context.pickIds('issues')) },
  { weight: 1, run: customizeStage },
  { weight: 1, run: toggleFeature },
  { weight: 1, run: (context) => setAllowStageSkip(context.store, context.pickBoolean()) },
  { weight: 2, run: resolveConflict },
  { weight: 1, run: releaseRandomVersion },
  { weight: 1, run: deployBuild },
  { weight: 1, run: replaceDeployment },
  { weight: 1, run: emailReporter },
];

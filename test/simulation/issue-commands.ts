import {
  changeIssueStage,
  createIssueNote,
  setAllowStageSkip,
  setStageChangeNote,
  updateIssueNote,
  updateIssues,
  updateStageSettings,
} from '@tracker/client';
import { PRIORITIES, RESOLUTIONS, STAGES } from '@tracker/domain';

import type { CommandContext } from './command-context.ts';

export async function moveIssue(context: CommandContext) {
  await changeIssueStage(context.store, await context.pickId('issues'), {
    stage: context.random.pickItem(STAGES),
    resolution: context.random.pickItem(RESOLUTIONS),
    note: context.pickBoolean() ? context.createText() : undefined,
  });
}

export async function closeAsDuplicate(context: CommandContext) {
  await setAllowStageSkip(context.store, true);
  await changeIssueStage(context.store, await context.pickId('issues'), {
    stage: 'closed',
    resolution: 'duplicate',
    duplicateOfIssueId: await context.pickOptionalId('issues'),
  });
}

export async function addNote(context: CommandContext) {
  await createIssueNote(context.store, await context.pickId('issues'), context.createText());
}

export async function editNote(context: CommandContext) {
  await updateIssueNote(context.store, await context.pickId('issue_notes'), context.createText());
}

export async function editStageChangeNote(context: CommandContext) {
  await setStageChangeNote(context.store, await context.pickId('stage_changes'), context.createText());
}

export async function editIssuesInBulk(context: CommandContext) {
  const changes = context.random.pickItem([
    { priority: context.random.pickItem(PRIORITIES) },
    { versionId: await context.pickOptionalId('versions') },
    { addedLabels: [context.pickLabel()], removedLabel: context.pickLabel() },
  ]);
  await updateIssues(context.store, await context.pickIds('issues'), changes);
}

export function customizeStage(context: CommandContext) {
  const changes = { name: context.pickLabel(), isHidden: context.pickBoolean() };
  return updateStageSettings(context.store, context.random.pickItem(STAGES), changes);
}

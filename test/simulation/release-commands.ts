import { createDeployments, logEmail, releaseVersion, updateBuild } from '@tracker/client';
import { TIMESTAMP } from '@tracker/domain/test';

import type { CommandContext } from './command-context.ts';

async function createDeploymentDraft(context: CommandContext) {
  return { environmentId: await context.pickId('environments'), deployedAt: TIMESTAMP, note: context.createText() };
}

export async function releaseRandomVersion(context: CommandContext) {
  const nextVersion = { id: await context.pickOptionalId('versions'), label: context.pickLabel() };
  const changes = { notes: context.createText() };
  await releaseVersion(context.store, await context.pickId('versions'), { changes, nextVersion });
}

export async function deployBuild(context: CommandContext) {
  const buildId = await context.pickId('builds');
  await createDeployments(context.store, [{ ...(await createDeploymentDraft(context)), buildId }]);
}

export async function replaceDeployment(context: CommandContext) {
  const { id, buildId } = await context.pickRecord('deployments');
  await updateBuild(context.store, buildId, {}, { added: [await createDeploymentDraft(context)], removedIds: [id] });
}

export async function emailReporter(context: CommandContext) {
  const reporterId = await context.pickId('reporters');
  await logEmail(context.store, {
    reporterId,
    issueIds: await context.pickIds('issues'),
    subject: context.pickLabel(),
  });
}

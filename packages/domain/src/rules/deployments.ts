import type { Deployment } from '../records/index.ts';
import { compareVersionLabels } from './versions.ts';

/** A deployment as the editor of its build holds it. */
export type DeploymentDraft = Pick<Deployment, 'id' | 'environmentId' | 'deployedAt' | 'note'>;

export interface DeploymentChanges {
  added: DeploymentDraft[];
  updated: { id: string; changes: Partial<DeploymentDraft> }[];
  removedIds: string[];
}

const EDITABLE_FIELDS = ['environmentId', 'deployedAt', 'note'] as const;

/** Returns only what the user edited, so that saving keeps what another device changed meanwhile. */
export function diffDeployments(initialDrafts: DeploymentDraft[], editedDrafts: DeploymentDraft[]): DeploymentChanges {
  const initialDraftsById = new Map(initialDrafts.map((draft) => [draft.id, draft]));
  const editedIds = new Set(editedDrafts.map((draft) => draft.id));

  const updated = editedDrafts.flatMap((draft) => {
    const initialDraft = initialDraftsById.get(draft.id);
    const changedFields = EDITABLE_FIELDS.filter((field) => initialDraft && initialDraft[field] !== draft[field]);
    if (changedFields.length === 0) return [];
    return { id: draft.id, changes: Object.fromEntries(changedFields.map((field) => [field, draft[field]])) };
  });
  return {
    added: editedDrafts.filter((draft) => !initialDraftsById.has(draft.id)),
    updated,
    removedIds: [...initialDraftsById.keys()].filter((id) => !editedIds.has(id)),
  };
}

/**
 * Keeps each environment's latest deployment per deliverable, with `deliverableIds` narrowed to those deliverables.
 * A build without deliverables is kept until the next deployment to its environment. `deployments` are newest first.
 */
export function selectLatestDeployments<Selected extends { environmentId: string; deliverableIds: string[] }>(
  deployments: readonly Selected[],
): Selected[] {
  const seenIdsByEnvironment = new Map<string, string[]>();

  return deployments.flatMap((deployment) => {
    const seenIds = seenIdsByEnvironment.get(deployment.environmentId);
    const deliverableIds = deployment.deliverableIds.filter((id) => !seenIds?.includes(id));
    if (seenIds && deliverableIds.length === 0) return [];

    seenIdsByEnvironment.set(deployment.environmentId, [...(seenIds ?? []), ...deliverableIds]);
    return { ...deployment, deliverableIds };
  });
}

interface ComparableBuild {
  versionLabel: string;
  builtAt: string;
  deliverableIds: string[];
}

/** Whether `build` is older than the build that it replaced. `earlierBuilds` are one environment's, last deployed first. */
export function isRollback(build: ComparableBuild, earlierBuilds: readonly ComparableBuild[]): boolean {
  const replacedBuild = earlierBuilds.find(
    ({ deliverableIds }) =>
      deliverableIds.length === 0 ||
      build.deliverableIds.length === 0 ||
      deliverableIds.some((id) => build.deliverableIds.includes(id)),
  );
  if (!replacedBuild) return false;

  const versionOrder = compareVersionLabels(build.versionLabel, replacedBuild.versionLabel);
  return versionOrder === 0 ? build.builtAt < replacedBuild.builtAt : versionOrder < 0;
}

import { type DeploymentSummary, observeLatestDeployments } from '@tracker/client';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';

/** Returns a function that gives an environment's latest deployments, or none while versions are off. */
export function useLatestDeployments(projectId: string): (environmentId: string) => DeploymentSummary[] {
  const hasVersions = useFeature('versions');
  const deployments = useLiveQuery(observeLatestDeployments, projectId) ?? [];

  return (environmentId) =>
    deployments.filter((deployment) => hasVersions && deployment.environmentId === environmentId);
}

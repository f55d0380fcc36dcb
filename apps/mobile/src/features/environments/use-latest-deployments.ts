import { type DeploymentSummary, observeLatestDeployments } from '@tracker/client';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';

/** Returns a function that gives an environment's latest deployments, without those that a hidden feature explains. */
export function useLatestDeployments(projectId: string): (environmentId: string) => DeploymentSummary[] {
  const hasVersions = useFeature('versions');
  const hasDeliverables = useFeature('deliverables');
  const allDeployments = useLiveQuery(observeLatestDeployments, projectId) ?? [];

  return (environmentId) => {
    if (!hasVersions) return [];
    const deployments = allDeployments.filter((deployment) => deployment.environmentId === environmentId);
    return hasDeliverables
      ? deployments
      : deployments.slice(0, 1).map((latest) => ({ ...latest, deliverableNames: [] }));
  };
}

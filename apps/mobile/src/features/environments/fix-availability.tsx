import { observeVersionAvailability, type VersionAvailability } from '@tracker/client';
import type { Issue } from '@tracker/domain';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useFeature } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { formatBuild } from './format-build.ts';

const STATUS_STYLES: Record<VersionAvailability['status'], { label: string; color: ColorName }> = {
  deployed: { label: 'Has the fix', color: 'green' },
  partial: { label: 'In part', color: 'amber' },
  absent: { label: 'Not yet', color: 'slate' },
};

/** Shows which environments have a fixed issue's version. Renders nothing for other issues, or while a feature is off. */
export function FixAvailability({ issue }: { issue: Pick<Issue, 'resolution' | 'versionId'> }): ReactNode {
  const hasVersions = useFeature('versions');
  const hasEnvironments = useFeature('environments');
  const isShown = hasVersions && hasEnvironments && issue.resolution === 'fixed';
  const environments = useLiveQuery(observeVersionAvailability, isShown ? issue.versionId : null);
  if (!isShown || !environments?.length) return null;

  return (
    <Section title="Where the fix is">
      <RowGroup>
        {environments.map(({ environmentId, environmentName, status, deployments }) => (
          <ListRow
            key={environmentId}
            icon={Server}
            title={environmentName}
            subtitle={deployments
              .map((deployment) => joinDetails(formatBuild(deployment), deployment.deliverableNames.join(', ')))
              .join('\n')}
            trailing={<Chip {...STATUS_STYLES[status]} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { type DeploymentSummary, observeEnvironments } from '@tracker/client';
import type { Environment } from '@tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { formatTimestampDay, getFirstLine, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { formatBuild } from './format-build.ts';
import { useLatestDeployments } from './use-latest-deployments.ts';

interface EnvironmentRowProps {
  environment: Environment;
  /** The latest per deliverable, newest first. The row shows the first and counts the others. */
  deployments: DeploymentSummary[];
}

function EnvironmentRow({ environment, deployments: [latest, ...others] }: EnvironmentRowProps): ReactNode {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('environments');
  const { id: environmentId, projectId, name } = environment;
  return (
    <ListRow
      icon={Server}
      title={name}
      subtitle={
        latest
          ? joinDetails(formatTimestampDay(latest.deployedAt, clock.getTime()), latest.deliverableNames.join(', '))
          : getFirstLine(environment.description)
      }
      detail={latest && formatBuild(latest) + (others.length > 0 ? `\n+${others.length} more` : '')}
      isDetailMonospace
      onPress={() => navigation.navigate('EnvironmentDetail', { environmentId })}
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          onSelect: () => navigation.navigate('EnvironmentEdit', { projectId, environmentId }),
        },
        getDeletion(environmentId, name).action,
      ]}
    />
  );
}

export function EnvironmentsSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const environments = useLiveQuery(observeEnvironments, projectId, PREVIEW_LIMIT);
  const getLatestDeployments = useLatestDeployments(projectId);
  return (
    <Section
      title="Environments"
      action={
        <AddButton label="Add environment" onPress={() => navigation.navigate('EnvironmentEdit', { projectId })} />
      }
    >
      <SectionPreview
        items={environments}
        renderRow={(environment) => (
          <EnvironmentRow
            key={environment.id}
            environment={environment}
            deployments={getLatestDeployments(environment.id)}
          />
        )}
        emptyText="Where builds go, such as staging or an app store."
        seeAllLabel="See all environments"
        onSeeAll={() => navigation.navigate('Environments', { projectId })}
      />
    </Section>
  );
}

export function EnvironmentsScreen({ navigation, route }: ScreenProps<'Environments'>): ReactNode {
  const environments = usePagedQuery(observeEnvironments, route.params.projectId);
  const getLatestDeployments = useLatestDeployments(route.params.projectId);
  return (
    <SectionScreen
      {...environments}
      title="Environments"
      getKey={(environment) => environment.id}
      renderRow={(environment) => (
        <EnvironmentRow environment={environment} deployments={getLatestDeployments(environment.id)} />
      )}
      addAction={{ label: 'Add environment', onPress: () => navigation.navigate('EnvironmentEdit', route.params) }}
      emptyState={{ icon: Server, title: 'No environments yet' }}
    />
  );
}

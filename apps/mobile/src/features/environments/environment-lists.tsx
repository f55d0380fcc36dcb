import { observeEnvironments } from '@tracker/client';
import type { Environment } from '@tracker/domain';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';

import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { getFirstLine } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

function EnvironmentRow({ environment }: { environment: Environment }): ReactNode {
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('environments');
  const { id: environmentId, projectId, name } = environment;
  return (
    <ListRow
      icon={Server}
      title={name}
      subtitle={getFirstLine(environment.description)}
      onPress={() => navigation.navigate('EnvironmentEdit', { projectId, environmentId })}
      actions={[getDeletion(environmentId, name).action]}
    />
  );
}

export function EnvironmentsSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const environments = useLiveQuery(observeEnvironments, projectId, PREVIEW_LIMIT);
  return (
    <Section
      title="Environments"
      action={
        <AddButton label="Add environment" onPress={() => navigation.navigate('EnvironmentEdit', { projectId })} />
      }
    >
      <SectionPreview
        items={environments}
        renderRow={(environment) => <EnvironmentRow key={environment.id} environment={environment} />}
        emptyText="Where builds go, such as staging or an app store."
        seeAllLabel="See all environments"
        onSeeAll={() => navigation.navigate('Environments', { projectId })}
      />
    </Section>
  );
}

export function EnvironmentsScreen({ navigation, route }: ScreenProps<'Environments'>): ReactNode {
  const environments = usePagedQuery(observeEnvironments, route.params.projectId);
  return (
    <SectionScreen
      {...environments}
      title="Environments"
      getKey={(environment) => environment.id}
      renderRow={(environment) => <EnvironmentRow environment={environment} />}
      addAction={{ label: 'Add environment', onPress: () => navigation.navigate('EnvironmentEdit', route.params) }}
      emptyState={{ icon: Server, title: 'No environments yet' }}
    />
  );
}

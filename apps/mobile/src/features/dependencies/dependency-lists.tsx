import { observeDependencies } from '@tracker/client';
import type { Dependency } from '@tracker/domain';
import Blocks from 'lucide-react-native/icons/blocks';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';

import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { getFirstLine } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton, PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { SectionScreen } from '../../ui/section-screen.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';

function DependencyRow({ dependency }: { dependency: Dependency }): ReactNode {
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('dependencies');
  const { id: dependencyId, projectId, name } = dependency;
  return (
    <ListRow
      icon={Blocks}
      title={name}
      subtitle={getFirstLine(dependency.notes)}
      detail={dependency.versionSpec ?? undefined}
      isDetailMonospace
      onPress={() => navigation.navigate('DependencyEdit', { projectId, dependencyId })}
      actions={[getDeletion(dependencyId, name).action]}
    />
  );
}

export function DependenciesSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const dependencies = useLiveQuery(observeDependencies, projectId, PREVIEW_LIMIT);
  return (
    <Section
      title="Dependencies"
      action={
        <>
          <IconButton
            icon={Import}
            label="Import dependencies"
            onPress={() => navigation.navigate('DependencyImport', { projectId })}
          />
          <AddButton label="Add dependency" onPress={() => navigation.navigate('DependencyEdit', { projectId })} />
        </>
      }
    >
      <SectionPreview
        items={dependencies}
        renderRow={(dependency) => <DependencyRow key={dependency.id} dependency={dependency} />}
        emptyText="The libraries and services this project relies on."
        seeAllLabel="See all dependencies"
        onSeeAll={() => navigation.navigate('Dependencies', { projectId })}
      />
    </Section>
  );
}

export function DependenciesScreen({ navigation, route }: ScreenProps<'Dependencies'>): ReactNode {
  const dependencies = usePagedQuery(observeDependencies, route.params.projectId);
  return (
    <SectionScreen
      {...dependencies}
      title="Dependencies"
      getKey={(dependency) => dependency.id}
      renderRow={(dependency) => <DependencyRow dependency={dependency} />}
      addAction={{ label: 'Add dependency', onPress: () => navigation.navigate('DependencyEdit', route.params) }}
      emptyState={{ icon: Blocks, title: 'No dependencies yet' }}
    />
  );
}

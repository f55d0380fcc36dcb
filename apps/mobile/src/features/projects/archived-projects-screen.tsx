import { observeProjectSummaries } from '@tracker/client';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { ProjectCard } from './project-card.tsx';

export function ArchivedProjectsScreen({ navigation }: ScreenProps<'ArchivedProjects'>): ReactNode {
  const projects = useLiveQuery(observeProjectSummaries, { archived: true, sort: 'name' });
  return (
    <>
      <ScreenHeader title="Archived" />
      <ListScreen
        items={projects}
        getKey={(project) => project.id}
        renderItem={(project) => <ProjectCard project={project} isArchived />}
        emptyState={
          <EmptyState
            icon={Archive}
            title="No archived projects"
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </>
  );
}

import { observeArchivedProjectCount, observeProjectSummaries, type ProjectSort } from '@tracker/client';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { useRefreshHandler } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton } from '../../ui/section.tsx';
import { ProjectCard } from './project-card.tsx';
import { ProjectsEmptyState } from './projects-empty-state.tsx';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const [sort, setSort] = useState<ProjectSort>('updated');
  const projects = useLiveQuery(observeProjectSummaries, { archived: false, sort });
  const archivedCount = useLiveQuery(observeArchivedProjectCount) ?? 0;
  const refreshRecords = useRefreshHandler();

  return (
    <>
      <ScreenHeader title="Projects">
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
        <MenuButton
          icon={ArrowUpDown}
          label="Sort projects"
          items={[
            { label: 'Last updated', isChecked: sort === 'updated', onSelect: () => setSort('updated') },
            { label: 'Name', isChecked: sort === 'name', onSelect: () => setSort('name') },
          ]}
        />
        <AddButton label="New project" onPress={() => navigation.navigate('ProjectEdit', {})} />
      </ScreenHeader>
      <ListScreen
        items={projects}
        getKey={(project) => project.id}
        renderItem={(project) => <ProjectCard project={project} isArchived={false} />}
        emptyState={<ProjectsEmptyState hasArchivedProjects={archivedCount > 0} />}
        footer={
          <RowGroup>
            {archivedCount > 0 && (
              <ListRow
                icon={Archive}
                title="Archived"
                detail={String(archivedCount)}
                onPress={() => navigation.navigate('ArchivedProjects')}
              />
            )}
          </RowGroup>
        }
        onRefresh={refreshRecords}
      />
    </>
  );
}

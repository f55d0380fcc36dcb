import { updateProject } from '@tracker/client';
import type { Project } from '@tracker/domain';
import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useRecord } from '../../data/use-record.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { DetailHeading } from '../../ui/detail-heading.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { LoadingState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { DeliverablesSection } from '../deliverables/deliverable-lists.tsx';
import { DependenciesSection } from '../dependencies/dependency-lists.tsx';
import { EnvironmentsSection } from '../environments/environment-lists.tsx';
import { ProjectIssuesRow } from '../issues/project-issues-row.tsx';
import { LinkedJournalSection } from '../journal/linked-journal-section.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { VersionsSection } from '../versions/versions-section.tsx';
import { RecentActivitySection } from './recent-activity-section.tsx';

function ProjectHeader({ project }: { project: Project }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const runWrite = useWriteRunner();
  const getDeletion = useRecordDeletion('projects');
  return (
    <ScreenHeader title="">
      <IconButton
        icon={Pencil}
        label="Edit project"
        onPress={() => navigation.navigate('ProjectEdit', { projectId: project.id })}
      />
      <MenuButton
        icon={Ellipsis}
        label="Project actions"
        items={[
          {
            label: project.archived ? 'Unarchive' : 'Archive',
            onSelect: () => runWrite(() => updateProject(store, project.id, { archived: !project.archived })),
          },
          getDeletion(project.id, project.name).action,
        ]}
      />
    </ScreenHeader>
  );
}

export function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const project = useRecord('projects', projectId);
  const hasVersions = useFeature('versions');
  const hasEnvironments = useFeature('environments');
  const hasDeliverables = useFeature('deliverables');
  const hasDependencies = useFeature('dependencies');
  useCloseOnDeletion(projectId);

  if (project === undefined) return <LoadingState />;
  if (project === null) return <MissingRecord type="projects" />;
  return (
    <Screen>
      <ProjectHeader project={project} />
      <DetailHeading title={project.name} description={project.description}>
        {project.archived && (
          <ChipGroup>
            <Chip label="Archived" icon={Archive} />
          </ChipGroup>
        )}
      </DetailHeading>
      <TextConflictNotice recordId={projectId} />
      <RecentActivitySection projectId={projectId} />
      <RowGroup>
        <ProjectIssuesRow projectId={projectId} />
        <ListRow icon={ChartColumn} title="Insights" onPress={() => navigation.navigate('Insights', { projectId })} />
        {hasVersions && (
          <ListRow
            icon={ScrollText}
            title="Changelog"
            onPress={() => navigation.navigate('Changelog', { projectId })}
          />
        )}
      </RowGroup>
      {hasVersions && <VersionsSection projectId={projectId} />}
      {hasEnvironments && <EnvironmentsSection projectId={projectId} />}
      {hasDeliverables && <DeliverablesSection projectId={projectId} />}
      {hasDependencies && <DependenciesSection projectId={projectId} />}
      <LinkedJournalSection projectId={projectId} />
    </Screen>
  );
}

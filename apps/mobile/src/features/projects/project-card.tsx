import { type ProjectSummary, updateProject } from '@tracker/client';
import isEqual from 'fast-deep-equal';
import Archive from 'lucide-react-native/icons/archive';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { ActionableRow, type RowAction } from '../../ui/actionable-row.tsx';
import { AppText } from '../../ui/app-text.tsx';
import { Chip } from '../../ui/chip.tsx';
import { getFirstLine, getInitial, joinDetails } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { CARD_RADIUS, type ColorName, CONTROL_RADIUS, getTint, useColors } from '../../ui/theme.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { formatProgress, ProgressBar } from '../versions/progress-bar.tsx';

const AVATAR_COLORS: ColorName[] = ['blue', 'amber', 'purple', 'teal', 'green'];

function ProjectAvatar({ id, name }: { id: string; name: string }): ReactNode {
  const colors = useColors();
  // The last digits of a UUIDv7 are random, so a project keeps its colour when it is renamed.
  const color = AVATAR_COLORS[parseInt(id.slice(-4), 16) % AVATAR_COLORS.length] ?? 'blue';
  return (
    <View style={[styles.avatar, { backgroundColor: getTint(colors[color]) }]}>
      <AppText variant="headline" color={color} allowFontScaling={false}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

function OpenCount({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon source={CircleDot} size={14} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

interface ProjectCardProps {
  project: ProjectSummary;
  isArchived: boolean;
}

function useProjectActions({ project, isArchived }: ProjectCardProps): RowAction[] {
  const navigation = useAppNavigation();
  const store = useStore();
  const runWrite = useWriteRunner();
  const getDeletion = useRecordDeletion('projects');
  return [
    { label: 'Edit', icon: Pencil, onSelect: () => navigation.navigate('ProjectEdit', { projectId: project.id }) },
    {
      label: isArchived ? 'Unarchive' : 'Archive',
      icon: Archive,
      onSelect: () => runWrite(() => updateProject(store, project.id, { archived: !isArchived })),
    },
    getDeletion(project.id, project.name).action,
  ];
}

export const ProjectCard = memo(function ProjectCard(props: ProjectCardProps): ReactNode {
  const { project } = props;
  const navigation = useAppNavigation();
  const actions = useProjectActions(props);
  const hasVersions = useFeature('versions');
  const currentLabel = hasVersions ? project.currentVersionLabel : null;
  const upcomingVersion = hasVersions ? project.upcomingVersion : null;
  const description = getFirstLine(project.description);
  const openText = `${project.openIssueCount} open`;
  const hasFooter = currentLabel !== null;

  return (
    <View style={styles.card}>
      <ActionableRow
        label={[project.name, currentLabel && `version ${currentLabel}`, openText].filter(Boolean).join(', ')}
        actions={actions}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        style={styles.content}
      >
        <View style={styles.heading}>
          <ProjectAvatar id={project.id} name={project.name} />
          <View style={styles.fill}>
            <AppText variant="headline" numberOfLines={2}>
              {project.name}
            </AppText>
            {description !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {description}
              </AppText>
            )}
          </View>
          {currentLabel === null ? (
            <OpenCount text={openText} />
          ) : (
            <View style={styles.version}>
              <Chip label={currentLabel} color="text" isMonospace />
            </View>
          )}
        </View>
        {upcomingVersion && <ProgressBar stageCounts={upcomingVersion.stageCounts} />}
        {hasFooter && (
          <View style={styles.line}>
            <AppText variant="caption" color="textSecondary" style={styles.fill}>
              {upcomingVersion && joinDetails(upcomingVersion.label, formatProgress(upcomingVersion.stageCounts))}
            </AppText>
            <OpenCount text={openText} />
          </View>
        )}
      </ActionableRow>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden', marginBottom: 12 },
  content: { padding: 16, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  avatar: { width: 44, height: 44, borderRadius: CONTROL_RADIUS, alignItems: 'center', justifyContent: 'center' },
  version: { maxWidth: '40%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});

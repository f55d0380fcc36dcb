import type { IssueListItem } from '@tracker/client';
import { getAdjacentStages } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../data/settings-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { ActionableRow, type RowAction } from '../../ui/actionable-row.tsx';
import { AppText } from '../../ui/app-text.tsx';
import { CheckboxIcon } from '../../ui/checkbox-row.tsx';
import { joinDetails } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { StageChip } from '../stages/stage-chip.tsx';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';
import { useStageActions } from '../stages/use-stage-actions.ts';
import { getKindIcon, PRIORITY_STYLES } from './issue-styles.ts';

function useIssueActions(issue: IssueListItem): RowAction[] {
  const navigation = useAppNavigation();
  const getStageName = useStageNames();
  const getDeletion = useRecordDeletion('issues');
  const { moveToStage, reopenIssue } = useStageActions(issue);
  const { nextStage } = getAdjacentStages(issue.stage, useSettings());

  return [
    nextStage
      ? {
          label: `Move to ${getStageName(nextStage)}`,
          icon: STAGE_STYLES[nextStage].icon,
          onSelect: () => moveToStage(nextStage),
        }
      : { label: 'Reopen', icon: RotateCcw, onSelect: reopenIssue },
    { label: 'Edit', icon: Pencil, onSelect: () => navigation.navigate('IssueEdit', { issueId: issue.id }) },
    getDeletion(issue.id, issue.title).action,
  ];
}

interface IssueRowProps {
  issue: IssueListItem;
  /** A to-do list is grouped by stage within one project, so its rows show neither. */
  variant: 'list' | 'todo';
}

function formatDetails(issue: IssueListItem): string {
  return joinDetails(`#${issue.number}`, issue.kindName);
}

function useRowLabel({ issue, variant }: IssueRowProps): string {
  const getStageName = useStageNames();
  const subtitle = [variant === 'list' && issue.projectName, formatDetails(issue)].filter(Boolean).join(' ');
  return `${issue.title}, ${subtitle}, ${getStageName(issue.stage)}, ${PRIORITY_STYLES[issue.priority].label} priority`;
}

function IssueSummary({ issue, variant }: IssueRowProps): ReactNode {
  const priority = PRIORITY_STYLES[issue.priority];
  const projectName = variant === 'list' ? issue.projectName : null;
  return (
    <View style={styles.content}>
      <View style={styles.titleLine}>
        <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
          {issue.title}
        </AppText>
        {issue.priority !== 'normal' && <Icon source={priority.icon} color={priority.color} />}
      </View>
      <View style={styles.detailLine}>
        {/* Separate texts, so that a long or right-to-left name neither hides nor reorders the number. */}
        <View style={styles.subtitle}>
          {projectName !== null && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {projectName}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {formatDetails(issue)}
          </AppText>
        </View>
        {variant === 'list' && <StageChip stage={issue.stage} />}
      </View>
    </View>
  );
}

export const IssueRow = memo(function IssueRow({ issue, variant }: IssueRowProps): ReactNode {
  const navigation = useAppNavigation();
  const label = useRowLabel({ issue, variant });
  const actions = useIssueActions(issue);
  return (
    <ActionableRow
      label={label}
      actions={actions}
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
      style={styles.row}
    >
      <Icon source={getKindIcon(issue.kindId)} />
      <IssueSummary issue={issue} variant={variant} />
    </ActionableRow>
  );
}, isEqual);

interface SelectableIssueRowProps {
  issue: IssueListItem;
  isSelected: boolean;
  onToggle(issue: IssueListItem): void;
}

export const SelectableIssueRow = memo(function SelectableIssueRow({
  issue,
  isSelected,
  onToggle,
}: SelectableIssueRowProps): ReactNode {
  const label = useRowLabel({ issue, variant: 'list' });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={label}
      onPress={() => onToggle(issue)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isSelected} />
      <IssueSummary issue={issue} variant="list" />
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  content: { flex: 1, gap: 4 },
  titleLine: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  subtitle: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});

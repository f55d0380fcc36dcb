import { type BulkIssueChanges, deleteIssues, type IssueListItem, updateIssues } from '@tracker/client';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { VIOLATION_MESSAGES } from '../../ui/error-messages.ts';
import { formatCount } from '../../ui/format.ts';
import { Icon, type IconSource } from '../../ui/icon.tsx';
import { useServices } from '../../ui/services-context.ts';
import { type ColorName, useColors } from '../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../ui/touchable.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useBulkDeletion } from '../records/use-record-deletion.ts';
import { LabelSheet, PrioritySheet, VersionSheet } from './bulk-sheets.tsx';

interface ToolbarButtonProps extends TouchableProps {
  text: string;
  icon: IconSource;
  color?: ColorName;
}

function ToolbarButton({ text, icon, color = 'accent', ...touchableProps }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon source={icon} color={color} />
      <AppText variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** The actions on the selected issues. `onFinish` is called after one has succeeded. */
export function SelectionToolbar({ issues, onFinish }: { issues: IssueListItem[]; onFinish(): void }): ReactNode {
  const store = useStore();
  const colors = useColors();
  const { showAlert } = useServices();
  const hasVersions = useFeature('versions');
  const hasLabels = useFeature('labels');
  const runWrite = useWriteRunner();
  const confirmDeletion = useBulkDeletion('issues', deleteIssues);
  const [openSheet, setOpenSheet] = useState<'version' | 'priority' | 'labels' | null>(null);
  const issueIds = issues.map(({ id }) => id);
  const isEmpty = issues.length === 0;

  async function applyChanges(changes: BulkIssueChanges): Promise<void> {
    if (!(await runWrite(() => updateIssues(store, issueIds, changes)))) return;
    toast(`${formatCount(issues.length, 'issue')} updated`);
    onFinish();
  }

  function openVersionSheet(): void {
    if (new Set(issues.map((issue) => issue.projectId)).size === 1) return setOpenSheet('version');
    const message = VIOLATION_MESSAGES.version_project_mismatch;
    void showAlert({ title: 'Select issues of one project', message, cancelLabel: 'OK' });
  }

  async function deleteSelection(): Promise<void> {
    if (await confirmDeletion(issueIds)) onFinish();
  }

  const sheetProps = { issues, onSelect: applyChanges, onClose: () => setOpenSheet(null) };
  return (
    <View role="toolbar" style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      {hasVersions && (
        <ToolbarButton label="Set version" text="Version" icon={Tag} disabled={isEmpty} onPress={openVersionSheet} />
      )}
      <ToolbarButton
        label="Set priority"
        text="Priority"
        icon={ChevronsUp}
        disabled={isEmpty}
        onPress={() => setOpenSheet('priority')}
      />
      {hasLabels && (
        <ToolbarButton
          label="Set labels"
          text="Labels"
          icon={Bookmark}
          disabled={isEmpty}
          onPress={() => setOpenSheet('labels')}
        />
      )}
      <ToolbarButton
        label="Delete selected issues"
        text="Delete"
        icon={Trash}
        color="danger"
        disabled={isEmpty}
        onPress={deleteSelection}
      />
      {openSheet === 'version' && <VersionSheet {...sheetProps} />}
      {openSheet === 'priority' && <PrioritySheet {...sheetProps} />}
      {openSheet === 'labels' && <LabelSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1 },
  button: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 4 },
});

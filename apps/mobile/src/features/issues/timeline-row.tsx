import { deleteIssueNote, setStageChangeNote, type TimelineEntry, updateIssueNote } from '@tracker/client';
import type { IssueNote, StageChange } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { formatTimestamp, formatTimestampDay } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { Markdown } from '../markdown/markdown.tsx';
import { getRecordTitle } from '../records/record-titles.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';

function EntryText({
  record,
  ...markdownProps
}: { record: IssueNote | StageChange } & ComponentProps<typeof Markdown>): ReactNode {
  return (
    // Keyed, because FlashList recycles the cell for other entries, which must not start expanded.
    <View key={record.id} style={styles.text}>
      <TextConflictNotice recordId={record.id} />
      <Markdown {...markdownProps} editBase={record} />
    </View>
  );
}

function NoteRow({ note, projectId }: { note: IssueNote; projectId: string }): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const getDeletion = useRecordDeletion('issue_notes', deleteIssueNote);
  return (
    <>
      <ListRow
        icon={MessageSquareText}
        title="Note"
        detail={formatTimestamp(note.createdAt, clock.getTime())}
        onPress={() => navigation.navigate('NoteEdit', { issueId: note.issueId, noteId: note.id })}
        actions={[getDeletion(note.id, getRecordTitle(note)).action]}
      />
      <EntryText
        record={note}
        source={note.body}
        projectId={projectId}
        onChange={(body) => updateIssueNote(store, note.id, body)}
      />
    </>
  );
}

function StageChangeRow({ stageChange, projectId }: { stageChange: StageChange; projectId: string }): ReactNode {
  const { id, from, to, at, note } = stageChange;
  const store = useStore();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const getStageName = useStageNames();
  const day = formatTimestampDay(at, clock.getTime());
  if (from === to && note === 'renumbered')
    return <ListRow icon={Hash} title="Renumbered" subtitle="Another device had used the same number." detail={day} />;

  const isReopening = from === 'closed' && to === 'reported';
  return (
    <>
      <ListRow
        icon={isReopening ? RotateCcw : STAGE_STYLES[to].icon}
        title={isReopening ? 'Reopened' : `Moved to ${getStageName(to)}`}
        detail={day}
        onPress={() => navigation.navigate('StageNoteEdit', { stageChangeId: id })}
      />
      {note !== null && (
        <EntryText
          record={stageChange}
          source={note}
          projectId={projectId}
          onChange={(text) => setStageChangeNote(store, id, text)}
        />
      )}
    </>
  );
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  projectId,
}: {
  entry: TimelineEntry;
  projectId: string;
}): ReactNode {
  const { clock } = useServices();
  if (entry.type === 'issue_notes') return <NoteRow note={entry} projectId={projectId} />;
  if (entry.type === 'stage_changes') return <StageChangeRow stageChange={entry} projectId={projectId} />;
  return (
    <ListRow
      icon={Mail}
      title={`E-mailed ${entry.reporterName ?? 'a deleted reporter'}`}
      subtitle={entry.subject}
      detail={formatTimestampDay(entry.sentAt, clock.getTime())}
    />
  );
}, isEqual);

const styles = StyleSheet.create({
  text: { gap: 8, paddingStart: 48, paddingEnd: 16, paddingBottom: 16 },
});

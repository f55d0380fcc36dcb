import { observeIssueDetail, observeIssueTimeline } from '@tracker/client';
import { formatIssueLink } from '@tracker/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { toast } from 'sonner-native';

import { useRefreshHandler } from '../../data/session-context.ts';
import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { IssueOverview } from './issue-overview.tsx';
import { TimelineRow } from './timeline-row.tsx';

const IssueHeader = memo(function IssueHeader({ issueId, title }: { issueId: string; title: string }): ReactNode {
  const navigation = useAppNavigation();
  const getDeletion = useRecordDeletion('issues');
  const { clipboard } = useServices();

  async function copyLink(): Promise<void> {
    await clipboard.setText(formatIssueLink(issueId));
    toast('Link copied');
  }

  return (
    <ScreenHeader title="">
      <IconButton
        icon={MessageSquarePlus}
        label="New note"
        onPress={() => navigation.navigate('NoteEdit', { issueId })}
      />
      <IconButton icon={Pencil} label="Edit issue" onPress={() => navigation.navigate('IssueEdit', { issueId })} />
      <MenuButton
        icon={Ellipsis}
        label="Issue actions"
        items={[{ label: 'Copy link', onSelect: copyLink }, getDeletion(issueId, title).action]}
      />
    </ScreenHeader>
  );
});

export function IssueDetailScreen({ navigation, route }: ScreenProps<'IssueDetail'>): ReactNode {
  const { issueId } = route.params;
  const detail = useLiveQuery(observeIssueDetail, issueId);
  const timeline = usePagedQuery(observeIssueTimeline, issueId);
  const refreshRecords = useRefreshHandler();
  useCloseOnDeletion(issueId);

  function openNewNote(): void {
    navigation.navigate('NoteEdit', { issueId });
  }

  if (detail === undefined) return <LoadingState />;
  if (detail === null) return <MissingRecord type="issues" />;
  return (
    <>
      <IssueHeader issueId={issueId} title={detail.issue.title} />
      <ListScreen
        {...timeline}
        getKey={(entry) => entry.id}
        renderItem={(entry, position) => (
          <RowCell {...position}>
            <TimelineRow entry={entry} projectId={detail.issue.projectId} />
          </RowCell>
        )}
        header={
          <>
            <IssueOverview {...detail} />
            <Section title="History" action={<Button label="Add note" variant="plain" onPress={openNewNote} />} />
          </>
        }
        emptyState={<EmptySection text="Notes, stage changes and e-mails will appear here." />}
        onRefresh={refreshRecords}
      />
    </>
  );
}

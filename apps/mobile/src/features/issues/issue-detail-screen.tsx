import { observeIssueDetail, observeIssueTimeline } from '@tracker/client';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useRefreshHandler } from '../../data/session-context.ts';
import { useLiveQuery, usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { IconButton, MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { LoadingState } from '../../ui/status-views.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion, useRecordDeletion } from '../records/use-record-deletion.ts';
import { IssueOverview } from './issue-overview.tsx';
import { TimelineRow } from './timeline-row.tsx';

export function IssueDetailScreen({ navigation, route }: ScreenProps<'IssueDetail'>): ReactNode {
  const { issueId } = route.params;
  const detail = useLiveQuery(observeIssueDetail, issueId);
  const timeline = usePagedQuery(observeIssueTimeline, issueId);
  const getDeletion = useRecordDeletion('issues');
  const refreshRecords = useRefreshHandler();
  useCloseOnDeletion(issueId);

  if (detail === undefined) return <LoadingState />;
  if (detail === null) return <MissingRecord type="issues" />;
  return (
    <>
      <ScreenHeader title="">
        <IconButton icon={Pencil} label="Edit issue" onPress={() => navigation.navigate('IssueEdit', { issueId })} />
        <MenuButton icon={Ellipsis} label="Issue actions" items={[getDeletion(issueId, detail.issue.title).action]} />
      </ScreenHeader>
      <ListScreen
        {...timeline}
        getKey={(entry) => entry.id}
        renderItem={(entry, position) => (
          <RowCell {...position}>
            <TimelineRow entry={entry} />
          </RowCell>
        )}
        header={
          <>
            <IssueOverview {...detail} />
            <Section title="History" />
          </>
        }
        emptyState={<EmptySection text="Stage changes and e-mails will appear here." />}
        onRefresh={refreshRecords}
      />
    </>
  );
}

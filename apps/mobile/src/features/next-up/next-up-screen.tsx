import { observePrioritizedIssues, type PrioritizedIssue } from '@tracker/client';
import { getCalendarDate } from '@tracker/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshHandler } from '../../data/session-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { formatCalendarDate } from '../../ui/format.ts';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { IssueRow } from '../issues/issue-row.tsx';

function TargetDateHeading({ targetDate }: { targetDate: string | null }): ReactNode {
  const currentTime = useCurrentTime();
  if (targetDate === null) return <Section title="No target date" />;
  return (
    <Section
      title={`Due ${formatCalendarDate(targetDate, currentTime)}`}
      action={targetDate < getCalendarDate(currentTime) && <Chip label="Overdue" color="danger" />}
    />
  );
}

export function NextUpScreen({ navigation }: ScreenProps<'NextUp'>): ReactNode {
  const issues = usePagedQuery<[], PrioritizedIssue>(observePrioritizedIssues);
  const refreshRecords = useRefreshHandler();
  const hasTargetDates = issues.items?.some((issue) => issue.targetDate !== null);

  return (
    <>
      <ScreenHeader title="Next up" />
      <ListScreen
        {...issues}
        getKey={(issue) => issue.id}
        getGroupKey={(issue) => issue.targetDate ?? ''}
        renderItem={(issue, position) => (
          <View style={position.isLast && styles.groupEnd}>
            {position.isFirst && hasTargetDates && <TargetDateHeading targetDate={issue.targetDate} />}
            <RowCell {...position}>
              <IssueRow issue={issue} variant="list" />
            </RowCell>
          </View>
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="Nothing is waiting"
            message="The open issues of all your projects appear here, the most pressing first."
            action={{ label: 'Add an issue', onPress: () => navigation.navigate('IssueEdit', {}) }}
          />
        }
        onRefresh={refreshRecords}
      />
    </>
  );
}

const styles = StyleSheet.create({
  groupEnd: { marginBottom: 12 },
});

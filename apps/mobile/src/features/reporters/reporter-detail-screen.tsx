import { observeReporterMessages } from '@tracker/client';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../data/use-live-query.ts';
import { useRecord } from '../../data/use-record.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card, RowCell } from '../../ui/card.tsx';
import { DetailHeading } from '../../ui/detail-heading.tsx';
import { formatCount, formatTimestamp, joinDetails } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptySection, Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { MissingRecord } from '../records/missing-record.tsx';
import { useCloseOnDeletion } from '../records/use-record-deletion.ts';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { ReporterIssuesSection } from './reporter-issue-lists.tsx';

export function ReporterDetailScreen({ navigation, route }: ScreenProps<'ReporterDetail'>): ReactNode {
  const { reporterId } = route.params;
  const { clock } = useServices();
  const reporter = useRecord('reporters', reporterId);
  const messages = usePagedQuery(observeReporterMessages, reporterId);
  useCloseOnDeletion(reporterId);

  if (reporter === undefined) return <LoadingState />;
  if (reporter === null) return <MissingRecord type="reporters" />;
  return (
    <>
      <ScreenHeader title="">
        <IconButton
          icon={Pencil}
          label="Edit reporter"
          onPress={() => navigation.navigate('ReporterEdit', { reporterId })}
        />
      </ScreenHeader>
      <ListScreen
        {...messages}
        getKey={(message) => message.id}
        renderItem={({ subject, sentAt, issueCount }, position) => (
          <RowCell {...position}>
            <ListRow
              icon={Mail}
              title={subject}
              subtitle={joinDetails(formatTimestamp(sentAt, clock.getTime()), formatCount(issueCount, 'issue'))}
            />
          </RowCell>
        )}
        header={
          <View style={styles.header}>
            <DetailHeading title={reporter.name} description={reporter.email || 'No e-mail address'} />
            <TextConflictNotice recordId={reporterId} />
            {reporter.notes !== '' && (
              <Card>
                <AppText selectable>{reporter.notes}</AppText>
              </Card>
            )}
            <ReporterIssuesSection reporterId={reporterId} />
            <Section title="E-mails" />
          </View>
        }
        emptyState={<EmptySection text="E-mails that you send from an issue or a release appear here." />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});

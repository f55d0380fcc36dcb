import { observeReportersToNotify, type ReporterNotification } from '@tracker/client';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section, SectionPreview } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useReporterEmail } from './use-reporter-email.ts';

const MAX_LISTED_ISSUE_COUNT = 3;
const EMPTY_TEXT = 'Everyone has been told';

function NotificationRow({ reporter, issues, subject, body }: ReporterNotification): ReactNode {
  const { id: reporterId, name, email } = reporter;
  const navigation = useAppNavigation();
  const emailReporter = useReporterEmail();
  const issueIds = issues.map((issue) => issue.id);
  const lines = issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ number, title }) => `#${number} ${title}`);
  if (issues.length > MAX_LISTED_ISSUE_COUNT) lines.push(`and ${issues.length - MAX_LISTED_ISSUE_COUNT} more`);

  return (
    <ListRow
      title={name}
      subtitle={lines.join('\n')}
      trailing={
        email ? (
          <Button
            label="E-mail"
            accessibilityLabel={`E-mail ${name}`}
            icon={Mail}
            onPress={() => void emailReporter({ reporterId, issueIds, recipient: email, subject, body })}
            style={styles.button}
          />
        ) : (
          <Button
            label="Add address"
            accessibilityLabel={`Add address for ${name}`}
            variant="plain"
            onPress={() => navigation.navigate('ReporterEdit', { reporterId })}
            style={styles.button}
          />
        )
      }
    />
  );
}

export function NotificationList({ versionId, heading }: { versionId: string; heading?: ReactNode }): ReactNode {
  const notifications = useLiveQuery(observeReportersToNotify, versionId);
  return (
    <ListScreen
      items={notifications}
      getKey={({ reporter }) => reporter.id}
      renderItem={(notification, position) => (
        <RowCell {...position}>
          <NotificationRow {...notification} />
        </RowCell>
      )}
      header={
        <>
          {heading}
          {Boolean(notifications?.length) && (
            <AppText color="textSecondary" style={styles.hint}>
              Each reporter gets one message of their own, which you can edit before sending.
            </AppText>
          )}
        </>
      }
      emptyState={
        <EmptyState icon={MailCheck} title={EMPTY_TEXT} message="Each e-mail is noted in its issues' history." />
      }
    />
  );
}

/** Renders nothing when there is nobody to notify. */
export function NotificationsSection({ versionId }: { versionId: string }): ReactNode {
  const navigation = useAppNavigation();
  const notifications = useLiveQuery(observeReportersToNotify, versionId);
  if (!notifications?.length) return null;
  return (
    <Section title="Reporters to notify">
      <SectionPreview
        items={notifications}
        renderRow={(notification) => <NotificationRow key={notification.reporter.id} {...notification} />}
        emptyText={EMPTY_TEXT}
        seeAllLabel="See all reporters to notify"
        onSeeAll={() => navigation.navigate('NotifyReporters', { versionId })}
      />
    </Section>
  );
}

export function NotifyReportersScreen({ route }: ScreenProps<'NotifyReporters'>): ReactNode {
  return (
    <>
      <ScreenHeader title="Notify reporters" />
      <NotificationList versionId={route.params.versionId} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '50%' },
  hint: { paddingHorizontal: 4, paddingVertical: 12 },
});

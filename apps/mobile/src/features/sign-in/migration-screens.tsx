import type { RecordCounts, SessionManager } from '@tracker/client';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useColors } from '../../ui/theme.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { formatRecordCounts } from '../records/record-names.ts';
import { SignInLayout } from './sign-in-layout.tsx';

const SUMMARY_TYPES = ['projects', 'issues', 'journal_entries'] as const;

function summarizeCounts(counts: RecordCounts): string {
  const entries = SUMMARY_TYPES.filter((type) => counts[type]).map((type) => [type, counts[type]]);
  return formatRecordCounts(Object.fromEntries(entries)) || 'Settings and other changes';
}

interface MigrationOfferScreenProps {
  sessionManager: SessionManager;
  recordCounts: RecordCounts;
  hasFailed: boolean;
}

export function MigrationOfferScreen({
  sessionManager,
  recordCounts,
  hasFailed,
}: MigrationOfferScreenProps): ReactNode {
  const runWrite = useWriteRunner();
  return (
    <SignInLayout
      title="Bring your data?"
      message="What you wrote without an account can join what's already in your account, and sync to your other devices."
    >
      <Card>
        <AppText variant="bodyStrong" color={hasFailed ? 'danger' : 'text'} role={hasFailed ? 'alert' : undefined}>
          {hasFailed ? "Couldn't add everything" : summarizeCounts(recordCounts)}
        </AppText>
        <AppText color="textSecondary">
          {hasFailed
            ? 'Nothing is lost. Check that this device has free storage, then try again.'
            : 'If you skip this, it stays on this device and you can add it later in Settings.'}
        </AppText>
      </Card>
      <Button
        label="Add to my account"
        variant="primary"
        onPress={() => runWrite(() => sessionManager.acceptMigration())}
      />
      <Button label="Not now" variant="plain" onPress={() => runWrite(() => sessionManager.declineMigration())} />
    </SignInLayout>
  );
}

export function MigrationProgressScreen({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  return (
    <SignInLayout title="Moving your data…" message={`${Math.round(fraction * 100)}% done`}>
      <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
    </SignInLayout>
  );
}

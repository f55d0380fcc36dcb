import type { VersionSummary } from '@tracker/client';
import { isUnreleased } from '@tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { LessonsRow } from '../journal/lessons-row.tsx';
import { ReleaseNotesSection } from '../release-notes/release-notes-section.tsx';
import { NotificationsSection } from '../reporters/notification-lists.tsx';
import { TextConflictNotice } from '../sync/text-conflict-notice.tsx';
import { formatProgress, ProgressBar } from './progress-bar.tsx';
import { formatVersionDates } from './version-row.tsx';
import { VERSION_STATUS_STYLES } from './version-status.ts';

/** The part of Version Detail above the to-do list. */
export function VersionOverview({ version, stageCounts }: VersionSummary): ReactNode {
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const { id: versionId, projectId } = version;

  function openReleaseFlow(): void {
    navigation.navigate('Release', { versionId });
  }

  return (
    <View style={styles.overview}>
      <View style={styles.line}>
        <AppText role="heading" variant="title" isMonospace>
          {version.label}
        </AppText>
        <Chip {...VERSION_STATUS_STYLES[version.status]} />
      </View>
      <TextConflictNotice recordId={versionId} />
      <Card>
        <View style={styles.line}>
          <AppText variant="headline" style={styles.progress}>
            {formatProgress(stageCounts)}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.dates}>
            {formatVersionDates(version, currentTime).join('\n')}
          </AppText>
        </View>
        <ProgressBar stageCounts={stageCounts} />
        <View style={styles.buttons}>
          <Button
            label="Log build"
            onPress={() => navigation.navigate('BuildEdit', { projectId, versionId })}
            style={styles.button}
          />
          {isUnreleased(version) && (
            <Button label="Release…" variant="primary" onPress={openReleaseFlow} style={styles.button} />
          )}
          {version.status === 'released' && (
            <Button label="Follow up…" onPress={openReleaseFlow} style={styles.button} />
          )}
        </View>
      </Card>
      {version.status === 'planned' && <LessonsRow projectId={projectId} />}
      <NotificationsSection versionId={versionId} />
      <ReleaseNotesSection version={version} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12, marginBottom: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
  dates: { textAlign: 'right' },
  progress: { flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
});

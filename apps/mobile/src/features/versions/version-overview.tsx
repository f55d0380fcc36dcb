import type { VersionSummary } from '@tracker/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Section } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { formatProgress, ProgressBar } from './progress-bar.tsx';
import { formatVersionDates } from './version-row.tsx';
import { VERSION_STATUS_STYLES } from './version-status.ts';

/** The part of Version Detail above the to-do list. */
export function VersionOverview({ version, stageCounts }: VersionSummary): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { id: versionId, projectId } = version;
  return (
    <View style={styles.overview}>
      <View style={styles.line}>
        <AppText role="heading" variant="title" isMonospace>
          {version.label}
        </AppText>
        <Chip {...VERSION_STATUS_STYLES[version.status]} />
      </View>
      <Card>
        <View style={styles.line}>
          <AppText variant="headline" style={styles.progress}>
            {formatProgress(stageCounts)}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.dates}>
            {formatVersionDates(version, clock.getTime()).join('\n')}
          </AppText>
        </View>
        <ProgressBar stageCounts={stageCounts} />
        <Button label="Log build" onPress={() => navigation.navigate('BuildEdit', { projectId, versionId })} />
      </Card>
      {version.notes !== '' && (
        <Section title="Release notes">
          <Card>
            <AppText selectable>{version.notes}</AppText>
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12, marginBottom: 12 },
  dates: { textAlign: 'right' },
  progress: { flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
});

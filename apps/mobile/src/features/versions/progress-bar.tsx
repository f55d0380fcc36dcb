import { getProgress, type StageCounts, STAGES } from '@tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../ui/theme.ts';
import { STAGE_STYLES } from '../stages/stage-styles.ts';

const STAGES_CLOSED_FIRST = [...STAGES].reverse();

export function formatProgress(stageCounts: StageCounts): string {
  const { closedCount, totalCount } = getProgress(stageCounts);
  return `${closedCount} of ${totalCount}`;
}

/** Closed issues as a solid segment, followed by a pale segment for each open stage. */
export function ProgressBar({ stageCounts }: { stageCounts: StageCounts }): ReactNode {
  const colors = useColors();
  const { closedCount, totalCount } = getProgress(stageCounts);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Closed issues"
      aria-valuemin={0}
      aria-valuenow={closedCount}
      aria-valuemax={totalCount}
      style={[styles.bar, totalCount === 0 && { backgroundColor: colors.fill }]}
    >
      {STAGES_CLOSED_FIRST.filter((stage) => stageCounts[stage]).map((stage) => (
        <View
          key={stage}
          style={{
            flex: stageCounts[stage],
            backgroundColor: colors[STAGE_STYLES[stage].color],
            opacity: stage === 'closed' ? 1 : 0.35,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 2, borderRadius: 3, overflow: 'hidden' },
});

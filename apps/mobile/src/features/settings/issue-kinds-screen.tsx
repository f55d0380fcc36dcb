import { type IssueKindSummary, moveIssueKind, observeIssueKindSummaries } from '@tracker/client';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { useContentPadding } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { AddButton } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { IssueKindRow } from './issue-kind-row.tsx';

const DRAG_ACTIVATION_OFFSET = 8;

function IssueKindList({ storedKinds }: { storedKinds: IssueKindSummary[] }): ReactNode {
  const store = useStore();
  const runWrite = useWriteRunner();
  const { playHaptic } = useServices();
  const padding = useContentPadding();
  // Vertical only, which leaves horizontal swipes to the rows and to the iOS back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]), []);
  // Shown until the query emits again, so that a dropped row does not jump back during the write.
  const [pendingOrder, setPendingOrder] = useState<{ source: IssueKindSummary[]; kinds: IssueKindSummary[] }>();
  const kinds = pendingOrder?.source === storedKinds ? pendingOrder.kinds : storedKinds;

  async function moveKind(index: number, targetIndex: number): Promise<void> {
    const kind = kinds[index];
    if (!kind) return;
    playHaptic('selection');
    setPendingOrder({ source: storedKinds, kinds: reorderItems(kinds, index, targetIndex) });
    if (!(await runWrite(() => moveIssueKind(store, kind.id, targetIndex)))) setPendingOrder(undefined);
  }

  return (
    <ReorderableList
      data={kinds}
      keyExtractor={(kind) => kind.id}
      renderItem={({ item, index }) => (
        <IssueKindRow
          kind={item}
          isFirst={index === 0}
          isLast={index === kinds.length - 1}
          onMove={(offset) => moveKind(index, index + offset)}
        />
      )}
      onReorder={({ from, to }) => moveKind(from, to)}
      // @ts-expect-error The list requires a `Gesture.Pan()`, whose type gesture-handler 3 renamed to `LegacyPanGesture`.
      panGesture={panGesture}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          Drag to reorder. New issues start with the first kind.
        </AppText>
      }
      contentContainerStyle={padding}
    />
  );
}

export function IssueKindsScreen({ navigation }: ScreenProps<'IssueKinds'>): ReactNode {
  const kinds = useLiveQuery(observeIssueKindSummaries);
  return (
    <>
      <ScreenHeader title="Issue kinds">
        <AddButton label="Add issue kind" onPress={() => navigation.navigate('IssueKindEdit', {})} />
      </ScreenHeader>
      {kinds ? <IssueKindList storedKinds={kinds} /> : <LoadingState />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingTop: 8 },
});

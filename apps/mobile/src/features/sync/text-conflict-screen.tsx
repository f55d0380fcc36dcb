import {
  observeTextConflict,
  resolveTextConflict,
  type TextConflictChoice,
  type TextConflictDetail,
} from '@tracker/client';
import { canCombineTexts, getLongText, MAX_LONG_TEXT_LENGTH } from '@tracker/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptyState, LoadingState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { getRecordTitle } from '../records/record-titles.ts';
import { ConflictingText } from './conflicting-text.tsx';

function TextComparison({
  conflict,
  record,
  onChoose,
}: TextConflictDetail & { onChoose(choice: TextConflictChoice): void }): ReactNode {
  const currentText = getLongText(record);
  const canKeepBoth = canCombineTexts(currentText, conflict.text);

  return (
    <Screen>
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline">
          {getRecordTitle(record)}
        </AppText>
        <AppText color="textSecondary">This text was edited on two devices. Choose what to keep.</AppText>
      </View>
      <ConflictingText
        title="Current text"
        text={currentText}
        keepLabel="Keep current text"
        onKeep={() => onChoose('current')}
      />
      <ConflictingText
        title="Other text"
        text={conflict.text}
        keepLabel="Keep other text"
        onKeep={() => onChoose('other')}
      />
      <Button label="Keep both" variant="primary" isDisabled={!canKeepBoth} onPress={() => onChoose('both')} />
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {canKeepBoth
          ? 'Adds the other text below the current one.'
          : `Together they exceed ${MAX_LONG_TEXT_LENGTH.toLocaleString()} characters. Copy what you need, then keep one.`}
      </AppText>
    </Screen>
  );
}

export function TextConflictScreen({ navigation, route }: ScreenProps<'TextConflict'>): ReactNode {
  const { conflictId } = route.params;
  const store = useStore();
  const runWrite = useWriteRunner();
  const liveDetail = useLiveQuery(observeTextConflict, conflictId);
  // Keeps the texts on screen while it closes.
  const [resolvingDetail, setResolvingDetail] = useState<TextConflictDetail | null>(null);
  const detail = resolvingDetail ?? liveDetail;

  async function resolveConflict(choice: TextConflictChoice): Promise<void> {
    if (resolvingDetail || !liveDetail) return;
    setResolvingDetail(liveDetail);
    if (await runWrite(() => resolveTextConflict(store, conflictId, choice))) navigation.goBack();
    else setResolvingDetail(null);
  }

  return (
    <>
      <ScreenHeader title="Compare texts" />
      {detail === undefined && <LoadingState />}
      {detail === null && (
        <EmptyState
          icon={CircleCheck}
          title="Nothing left to compare"
          message="This conflict was resolved on another device."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
      {detail && <TextComparison {...detail} onChoose={resolveConflict} />}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, gap: 4 },
  footnote: { textAlign: 'center' },
});

import { applyDependencyChanges, type DependencyChange } from '@tracker/client';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { CheckboxRow } from '../../ui/checkbox-row.tsx';
import { joinDetails } from '../../ui/format.ts';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { useUndoableDeletion } from '../recently-deleted/use-undoable-deletion.ts';

const GROUP_TITLES = { add: 'Add', change: 'Update', remove: 'Remove (not in this manifest)' };

function formatChange(change: DependencyChange): string {
  switch (change.action) {
    case 'add':
      return joinDetails(change.entry.versionSpec, change.entry.scope !== 'runtime' && change.entry.scope);
    case 'change':
      return `${change.dependency.versionSpec || 'any'} → ${change.entry.versionSpec ?? change.entry.sourceUrl ?? 'any'}`;
    case 'remove':
      return change.dependency.versionSpec ?? '';
  }
}

export function DependencyChangeList({
  projectId,
  changes,
}: {
  projectId: string;
  changes: DependencyChange[];
}): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteRunner();
  const runUndoableDeletion = useUndoableDeletion('dependencies');
  const isSavingRef = useRef(false);
  const [selectedChanges, setSelectedChanges] = useState(() => new Set(changes.filter((change) => change.isSuggested)));

  function toggleChange(change: DependencyChange): void {
    const nextChanges = new Set(selectedChanges);
    if (!nextChanges.delete(change)) nextChanges.add(change);
    setSelectedChanges(nextChanges);
  }

  function applyChanges(): Promise<void> {
    return applyDependencyChanges(store, projectId, [...selectedChanges]);
  }

  async function saveChanges(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const removedIds = [...selectedChanges].flatMap((change) =>
      change.action === 'remove' ? change.dependency.id : [],
    );
    const isSaved = await (removedIds.length > 0
      ? runUndoableDeletion(removedIds, applyChanges)
      : runWrite(applyChanges));
    if (isSaved) navigation.goBack();
    else isSavingRef.current = false;
  }

  return (
    <>
      <ScreenHeader title={`${selectedChanges.size} selected`}>
        <Button label="Save" variant="plain" onPress={saveChanges} />
      </ScreenHeader>
      <ListScreen
        items={Object.keys(GROUP_TITLES).flatMap((action) => changes.filter((change) => change.action === action))}
        getKey={(change) => (change.action === 'add' ? change.entry.name : change.dependency.id)}
        getGroupKey={(change) => change.action}
        renderItem={(change, position) => (
          <View style={position.isLast && styles.groupEnd}>
            {position.isFirst && <Section title={GROUP_TITLES[change.action]} />}
            <RowCell {...position}>
              <CheckboxRow
                title={change.name}
                subtitle={formatChange(change)}
                isChecked={selectedChanges.has(change)}
                onPress={() => toggleChange(change)}
              />
            </RowCell>
          </View>
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="The dependencies are up to date"
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  groupEnd: { marginBottom: 12 },
});

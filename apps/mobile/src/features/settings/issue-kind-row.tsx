import type { IssueKindSummary } from '@tracker/client';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import type { CellPosition } from '../../ui/list-screen.tsx';
import { useServices } from '../../ui/services-context.ts';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIssueKindDeletion } from './use-issue-kind-deletion.ts';

interface IssueKindRowProps extends CellPosition {
  kind: IssueKindSummary;
  onMove(offset: -1 | 1): void;
}

export function IssueKindRow({ kind, isFirst, isLast, onMove }: IssueKindRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const getDeletion = useIssueKindDeletion();
  const dragRow = useReorderableDrag();

  function startDrag(): void {
    playHaptic('selection');
    dragRow();
  }

  return (
    <RowCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.line}>
        {/* Hidden from screen readers, which reorder through the row's actions. */}
        <Touchable aria-hidden label={`Drag ${kind.name}`} onPressIn={startDrag} style={styles.handle}>
          <Icon source={GripVertical} />
        </Touchable>
        <View style={styles.row}>
          <ListRow
            title={kind.name}
            detail={kind.issueCount > 0 ? formatCount(kind.issueCount, 'issue') : 'Unused'}
            onPress={() => navigation.navigate('IssueKindEdit', { kindId: kind.id })}
            actions={[
              ...(isFirst ? [] : [{ label: 'Move up', icon: ArrowUp, onSelect: () => onMove(-1) }]),
              ...(isLast ? [] : [{ label: 'Move down', icon: ArrowDown, onSelect: () => onMove(1) }]),
              getDeletion(kind.id, kind.name).action,
            ]}
          />
        </View>
      </View>
    </RowCell>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  // Overlaps the row's start padding.
  handle: { width: TOUCH_TARGET_SIZE, marginEnd: -16, zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flex: 1 },
});

import { observeIssueCount } from '@tracker/client';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { AddButton } from '../../ui/section.tsx';

export function ProjectIssuesRow({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const openCount = useLiveQuery(observeIssueCount, { projectId, state: 'open' });
  return (
    <RowGroup>
      <View style={styles.line}>
        <View style={styles.row}>
          <ListRow
            icon={CircleDot}
            title="Issues"
            detail={openCount === undefined ? undefined : `${openCount} open`}
            onPress={() => navigation.navigate('ProjectIssues', { projectId })}
          />
        </View>
        <AddButton label="Add issue" onPress={() => navigation.navigate('IssueEdit', { projectId })} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});

import { getChangelogMarkdown, observeChangelog } from '@tracker/client';
import type { ChangelogEntry } from '@tracker/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { type ScreenProps, useAppNavigation } from '../../navigation/route-types.ts';
import { Card, RowGroup } from '../../ui/card.tsx';
import { formatCalendarDate } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useServices } from '../../ui/services-context.ts';
import { EmptyState } from '../../ui/status-views.tsx';
import { Markdown } from '../markdown/markdown.tsx';
import { ShareMenu } from './share-menu.tsx';

// Smaller than other lists' pages, because one entry can fill the screen.
const PAGE_SIZE = 10;

function ChangelogCard({ projectId, entry }: { projectId: string; entry: ChangelogEntry }): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  return (
    <View style={styles.card}>
      <RowGroup>
        <ListRow
          title={entry.label}
          isMonospace
          detail={entry.releasedAt ? formatCalendarDate(entry.releasedAt, clock.getTime()) : undefined}
          onPress={() => navigation.navigate('VersionDetail', { versionId: entry.id })}
        />
        {entry.notes !== '' && (
          <Card>
            <Markdown key={entry.id} source={entry.notes} projectId={projectId} />
          </Card>
        )}
      </RowGroup>
    </View>
  );
}

export function ChangelogScreen({ navigation, route }: ScreenProps<'Changelog'>): ReactNode {
  const { projectId } = route.params;
  const store = useStore();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useLiveQuery(observeChangelog, projectId, limit);
  const entryCount = entries?.length ?? 0;
  return (
    <>
      <ScreenHeader title="Changelog">
        {entryCount > 0 && (
          <ShareMenu label="Share changelog" getMarkdown={() => getChangelogMarkdown(store, projectId)} />
        )}
      </ScreenHeader>
      <ListScreen
        items={entries}
        onEndReached={() => setLimit(entryCount + PAGE_SIZE)}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <ChangelogCard projectId={projectId} entry={entry} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="No releases yet"
            message="The notes of each released version appear here."
            action={{ label: 'See versions', onPress: () => navigation.navigate('Versions', { projectId }) }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
});

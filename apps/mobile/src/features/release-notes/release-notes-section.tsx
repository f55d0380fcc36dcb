import { observeReleaseNotesSource, updateVersion } from '@tracker/client';
import type { Version } from '@tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Card, RowGroup } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Markdown } from '../markdown/markdown.tsx';
import { ShareMenu } from './share-menu.tsx';

/** A version's notes, or the offer to draft them once an issue is fixed. */
export function ReleaseNotesSection({ version }: { version: Version }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const fixedCount = useLiveQuery(observeReleaseNotesSource, version.id)?.issues.length ?? 0;

  function openEditor(): void {
    navigation.navigate('ReleaseNotesEdit', { versionId: version.id });
  }

  if (version.notes.trim() === '') {
    if (fixedCount === 0) return null;
    return (
      <RowGroup>
        <ListRow
          icon={ScrollText}
          title="Draft release notes"
          subtitle={`From ${formatCount(fixedCount, 'fixed issue')}`}
          onPress={openEditor}
        />
      </RowGroup>
    );
  }
  return (
    <Section
      title="Release notes"
      action={
        <View style={styles.actions}>
          <IconButton icon={Pencil} label="Edit release notes" onPress={openEditor} />
          <ShareMenu label="Share release notes" getMarkdown={() => version.notes} />
        </View>
      }
    >
      <Card>
        <Markdown
          source={version.notes}
          projectId={version.projectId}
          editBase={version}
          onChange={(notes) => updateVersion(store, version.id, { notes })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});

import FileArchive from 'lucide-react-native/icons/file-archive';
import Import from 'lucide-react-native/icons/import';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';

export function DataSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow icon={Import} title="Import issues" onPress={() => navigation.navigate('IssueImport')} />
        <ListRow icon={FileArchive} title="Backup and export" onPress={() => navigation.navigate('Backup')} />
        <ListRow icon={Trash} title="Recently deleted" onPress={() => navigation.navigate('RecentlyDeleted')} />
      </RowGroup>
    </Section>
  );
}

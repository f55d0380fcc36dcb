import { type LinkedIssue, observeDuplicates } from '@tracker/client';
import type { Issue } from '@tracker/domain';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useStageNames } from '../stages/stage-styles.ts';

const PAGE_SIZE = 5;

/** Links to the issue that this one duplicates, and to its own duplicates. Renders nothing without either. */
export function DuplicateLinks({ issue, original }: { issue: Issue; original: Issue | null }): ReactNode {
  const navigation = useAppNavigation();
  const getStageName = useStageNames();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const duplicates = useLiveQuery(observeDuplicates, issue.projectId, issue.id, rowCount + 1) ?? [];
  if (!original && duplicates.length === 0) return null;

  function openIssue({ id }: LinkedIssue): void {
    navigation.push('IssueDetail', { issueId: id });
  }

  return (
    <RowGroup>
      {original && (
        <ListRow
          icon={Copy}
          title={`Duplicate of #${original.number}`}
          subtitle={original.title}
          detail={getStageName(original.stage)}
          onPress={() => openIssue(original)}
        />
      )}
      {duplicates.slice(0, rowCount).map((duplicate) => (
        <ListRow
          key={duplicate.id}
          icon={Copy}
          title={`Duplicated by #${duplicate.number}`}
          subtitle={duplicate.title}
          onPress={() => openIssue(duplicate)}
        />
      ))}
      {duplicates.length > rowCount && (
        <Button label="More duplicates" variant="plain" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </RowGroup>
  );
}

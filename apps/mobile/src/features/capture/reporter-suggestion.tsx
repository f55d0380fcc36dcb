import { createReporter, type Sender } from '@tracker/client';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { useStore } from '../../data/session-context.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';

interface ReporterSuggestionProps {
  sender: Sender;
  onCreate(reporterId: string): void;
}

/** Offers the sender of a shared text as a new reporter. */
export function ReporterSuggestion({ sender, onCreate }: ReporterSuggestionProps): ReactNode {
  const store = useStore();
  const runWrite = useWriteRunner();
  const [isAccepted, setIsAccepted] = useState(false);

  async function acceptSuggestion(): Promise<void> {
    setIsAccepted(true);
    setIsAccepted(await runWrite(async () => onCreate((await createReporter(store, sender)).id)));
  }

  if (isAccepted) return null;
  return (
    <RowGroup>
      <ListRow
        icon={UserPlus}
        title={`Add ${sender.name} as the reporter`}
        subtitle={sender.email ?? undefined}
        onPress={acceptSuggestion}
      />
    </RowGroup>
  );
}

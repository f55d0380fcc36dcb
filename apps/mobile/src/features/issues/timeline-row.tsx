import type { TimelineEntry } from '@tracker/client';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { formatTimestampDay } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { clock } = useServices();
  const getStageName = useStageNames();
  const day = formatTimestampDay(entry.type === 'email_logs' ? entry.sentAt : entry.at, clock.getTime());

  if (entry.type === 'email_logs') {
    const title = `E-mailed ${entry.reporterName ?? 'a deleted reporter'}`;
    return <ListRow icon={Mail} title={title} subtitle={entry.subject} detail={day} />;
  }
  if (entry.from === entry.to && entry.note === 'renumbered') {
    return <ListRow icon={Hash} title="Renumbered" subtitle="Another device had used the same number." detail={day} />;
  }

  const isReopening = entry.from === 'closed' && entry.to === 'reported';
  return (
    <ListRow
      icon={isReopening ? RotateCcw : STAGE_STYLES[entry.to].icon}
      title={isReopening ? 'Reopened' : `Moved to ${getStageName(entry.to)}`}
      subtitle={entry.note ?? undefined}
      detail={day}
    />
  );
}

import type { TimelineEntry } from '@tracker/client';
import type { ReactNode } from 'react';

import { formatTimestampDay } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactNode {
  const { clock } = useServices();
  const getStageName = useStageNames();
  return (
    <ListRow
      icon={STAGE_STYLES[entry.to].icon}
      title={`Moved to ${getStageName(entry.to)}`}
      subtitle={entry.note ?? undefined}
      detail={formatTimestampDay(entry.at, clock.getTime())}
    />
  );
}

import type { VersionSummary } from '@tracker/client';
import { getCalendarDate, isUnreleased, type Version } from '@tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { Chip } from '../../ui/chip.tsx';
import { formatCalendarDate, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { useRecordDeletion } from '../records/use-record-deletion.ts';
import { formatProgress } from './progress-bar.tsx';
import { VERSION_STATUS_STYLES } from './version-status.ts';

/** Returns the release date and the target date, in that order, where the version has them. */
export function formatVersionDates(version: Version, currentTime: number): string[] {
  const { releasedAt, targetDate } = version;
  const isOverdue = isUnreleased(version) && targetDate !== null && targetDate < getCalendarDate(currentTime);
  return [
    releasedAt && `Released ${formatCalendarDate(releasedAt, currentTime)}`,
    targetDate && `${isOverdue ? 'Overdue since' : 'Due'} ${formatCalendarDate(targetDate, currentTime)}`,
  ].filter((text) => text !== null);
}

export function VersionRow({ version, stageCounts }: VersionSummary): ReactNode {
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const getDeletion = useRecordDeletion('versions');
  const { id: versionId, projectId } = version;

  return (
    <ListRow
      title={version.label}
      isMonospace
      subtitle={joinDetails(
        formatVersionDates(version, currentTime)[0],
        isUnreleased(version) && formatProgress(stageCounts),
      )}
      trailing={<Chip {...VERSION_STATUS_STYLES[version.status]} />}
      onPress={() => navigation.navigate('VersionDetail', { versionId })}
      actions={[
        { label: 'Edit', icon: Pencil, onSelect: () => navigation.navigate('VersionEdit', { projectId, versionId }) },
        getDeletion(versionId, version.label).action,
      ]}
    />
  );
}

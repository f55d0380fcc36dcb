import type { VersionStatus } from '@tracker/domain';

import type { ColorName } from '../../ui/theme.ts';

export const VERSION_STATUS_STYLES: Record<VersionStatus, { label: string; color: ColorName }> = {
  planned: { label: 'Planned', color: 'slate' },
  in_progress: { label: 'In progress', color: 'blue' },
  released: { label: 'Released', color: 'green' },
  abandoned: { label: 'Abandoned', color: 'amber' },
};

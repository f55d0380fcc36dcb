import type { Stage } from '@tracker/domain';
import type { ReactNode } from 'react';

import { Chip } from '../../ui/chip.tsx';
import { STAGE_STYLES, useStageNames } from './stage-styles.ts';

export function StageChip({ stage }: { stage: Stage }): ReactNode {
  const getStageName = useStageNames();
  const { color, icon } = STAGE_STYLES[stage];
  return <Chip label={getStageName(stage)} color={color} icon={icon} />;
}

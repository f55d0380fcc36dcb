import { PRIORITIES, type Priority, type Resolution, SEED_KIND_IDS } from '@tracker/domain';
import Bug from 'lucide-react-native/icons/bug';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Equal from 'lucide-react-native/icons/equal';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SquareCheck from 'lucide-react-native/icons/square-check';

import type { IconSource } from '../../ui/icon.tsx';
import type { ColorName } from '../../ui/theme.ts';

export const PRIORITY_STYLES: Record<Priority, { label: string; color: ColorName; icon: IconSource }> = {
  low: { label: 'Low', color: 'slate', icon: ChevronDown },
  normal: { label: 'Normal', color: 'slate', icon: Equal },
  high: { label: 'High', color: 'amber', icon: ChevronUp },
  critical: { label: 'Critical', color: 'danger', icon: ChevronsUp },
};

export const PRIORITY_OPTIONS = PRIORITIES.map((priority) => {
  const { label, icon } = PRIORITY_STYLES[priority];
  return { value: priority, label, icon };
});

export const RESOLUTION_LABELS: Record<Resolution, string> = {
  fixed: 'Fixed',
  wont_fix: "Won't fix",
  duplicate: 'Duplicate',
  cannot_reproduce: 'Cannot reproduce',
};

const KIND_ICONS: Record<string, IconSource> = {
  [SEED_KIND_IDS.bug]: Bug,
  [SEED_KIND_IDS.featureRequest]: Lightbulb,
  [SEED_KIND_IDS.task]: SquareCheck,
};

export function getKindIcon(kindId: string): IconSource {
  return KIND_ICONS[kindId] ?? CircleDot;
}

import type { Stage } from '@tracker/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Code from 'lucide-react-native/icons/code';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Inbox from 'lucide-react-native/icons/inbox';
import Microscope from 'lucide-react-native/icons/microscope';

import { useSettings } from '../../data/settings-context.ts';
import type { IconSource } from '../../ui/icon.tsx';
import type { ColorName } from '../../ui/theme.ts';

export const STAGE_STYLES: Record<Stage, { defaultName: string; color: ColorName; icon: IconSource }> = {
  reported: { defaultName: 'Reported', color: 'slate', icon: Inbox },
  data_gathering: { defaultName: 'Data gathering', color: 'amber', icon: ClipboardList },
  analysis: { defaultName: 'Analysis', color: 'purple', icon: Microscope },
  coding: { defaultName: 'Coding', color: 'blue', icon: Code },
  testing: { defaultName: 'Testing', color: 'teal', icon: FlaskConical },
  closed: { defaultName: 'Closed', color: 'green', icon: CircleCheck },
};

/** Returns a function that gives the user's name for a stage. */
export function useStageNames(): (stage: Stage) => string {
  const { stageNames } = useSettings();
  return (stage) => stageNames[stage] || STAGE_STYLES[stage].defaultName;
}

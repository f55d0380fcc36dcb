import { setAllowStageSkip } from '@tracker/client';
import Shapes from 'lucide-react-native/icons/shapes';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow, SwitchRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { AccountSection } from '../account/account-section.tsx';
import { SyncSection } from '../sync/sync-section.tsx';
import { DataSection } from './data-section.tsx';
import { FeaturesSection } from './features-section.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const runWrite = useWriteRunner();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <SyncSection />
      <Section title="Issues">
        <RowGroup>
          <ListRow icon={Shapes} title="Issue kinds" onPress={() => navigation.navigate('IssueKinds')} />
          <ListRow icon={Workflow} title="Stages" onPress={() => navigation.navigate('Stages')} />
          <ListRow icon={Users} title="Reporters" onPress={() => navigation.navigate('Reporters')} />
          <SwitchRow
            icon={SkipForward}
            title="Skip stages"
            subtitle="Move an issue straight to any stage"
            value={settings.allowStageSkip}
            onChange={(isAllowed) => runWrite(() => setAllowStageSkip(store, isAllowed))}
          />
        </RowGroup>
      </Section>
      <FeaturesSection />
      <DataSection />
      <AccountSection />
    </Screen>
  );
}

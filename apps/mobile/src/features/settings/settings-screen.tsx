import { setAllowStageSkip } from '@tracker/client';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import { RowGroup } from '../../ui/card.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Section } from '../../ui/section.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { AccountSection } from '../account/account-section.tsx';
import { SyncSection } from '../sync/sync-section.tsx';

export function SettingsScreen(): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const runWrite = useWriteRunner();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <SyncSection />
      <Section title="Issues">
        <RowGroup>
          <SwitchRow
            icon={SkipForward}
            title="Skip stages"
            subtitle="Move an issue straight to any stage"
            value={settings.allowStageSkip}
            onChange={(isAllowed) => runWrite(() => setAllowStageSkip(store, isAllowed))}
          />
        </RowGroup>
      </Section>
      <AccountSection />
    </Screen>
  );
}

import { setFeatureEnabled } from '@tracker/client';
import { type Feature, FEATURES, isFeatureEnabled } from '@tracker/domain';
import Blocks from 'lucide-react-native/icons/blocks';
import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Server from 'lucide-react-native/icons/server';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { RowGroup } from '../../ui/card.tsx';
import type { IconSource } from '../../ui/icon.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';

const FEATURE_ROWS: Record<Feature, { title: string; icon: IconSource }> = {
  versions: { title: 'Versions/Builds', icon: Tag },
  environments: { title: 'Environments', icon: Server },
  dependencies: { title: 'Dependencies', icon: Blocks },
  deliverables: { title: 'Deliverables', icon: Package },
  attachments: { title: 'Attachments', icon: Paperclip },
  labels: { title: 'Labels', icon: Bookmark },
  journal: { title: 'Journal', icon: NotebookPen },
};

export function FeaturesSection(): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const runWrite = useWriteRunner();
  return (
    <Section title="Features">
      <RowGroup>
        {FEATURES.map((feature) => (
          <SwitchRow
            key={feature}
            {...FEATURE_ROWS[feature]}
            value={isFeatureEnabled(settings, feature)}
            onChange={(isEnabled) => runWrite(() => setFeatureEnabled(store, feature, isEnabled))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        Switching a feature off hides it on all your devices. Its data is kept.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4, paddingTop: 8 },
});

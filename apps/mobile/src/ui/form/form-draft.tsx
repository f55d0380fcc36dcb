import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text.tsx';
import { Button } from '../button.tsx';
import { Icon } from '../icon.tsx';
import { useServices } from '../services-context.ts';
import { CONTROL_RADIUS, useColors } from '../theme.ts';

/** The stored copy of a form's unsaved changes. */
export interface FormDraft {
  /** Whether the form opened with changes from an earlier visit. */
  isRestored: boolean;
  /** Stores the current changes. */
  keepDraft(): Promise<void>;
  /** Discards the changes while the form stays open. */
  resetForm(): void;
  /** For a form that is about to close. Never rejects. */
  removeDraft(reason: 'saved' | 'discarded'): Promise<void>;
}

export function DraftNotice({ onDiscard }: { onDiscard(): void }): ReactNode {
  const colors = useColors();
  const { showAlert } = useServices();

  async function confirmDiscard(): Promise<void> {
    const actions = [{ label: 'Discard', value: true, isDestructive: true }];
    if (await showAlert({ title: 'Discard this draft?', actions, cancelLabel: 'Keep editing' })) onDiscard();
  }

  return (
    <View style={[styles.notice, { backgroundColor: colors.fill }]}>
      <Icon source={FilePen} size={18} />
      <AppText aria-live="polite" style={styles.text}>
        Draft restored
      </AppText>
      <Button label="Discard" accessibilityLabel="Discard draft" variant="plain" onPress={confirmDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingStart: 16, borderRadius: CONTROL_RADIUS },
  text: { flex: 1 },
});

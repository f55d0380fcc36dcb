import type { MarkdownCheckbox } from '@tracker/domain';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { CheckboxIcon } from '../../ui/checkbox-row.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { MarkdownActionsContext } from './markdown-actions.ts';

export function ListItem({ marker, children }: { marker: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      <AppText color="textSecondary" style={styles.marker}>
        {marker}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface ChecklistItemProps {
  checkbox: MarkdownCheckbox;
  label: string;
  children: ReactNode;
}

export function ChecklistItem({ checkbox, label, children }: ChecklistItemProps): ReactNode {
  const { onToggleCheckbox } = use(MarkdownActionsContext);
  return (
    <View style={[styles.item, styles.checklistItem]}>
      <Touchable
        role="checkbox"
        aria-checked={checkbox.isChecked}
        label={label}
        disabled={!onToggleCheckbox}
        onPress={() => onToggleCheckbox?.(checkbox)}
        style={styles.checkbox}
      >
        <CheckboxIcon isChecked={checkbox.isChecked} />
      </Touchable>
      <View style={[styles.content, styles.checklistContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
  marker: { flexShrink: 0, minWidth: 24, paddingEnd: 4 },
  content: { flex: 1 },
  // Aligns the icon, not its larger touch target, with the surrounding text.
  checklistItem: { marginStart: -12 },
  checklistContent: { paddingTop: 13 },
  checkbox: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { type MenuAction, type MenuComponentRef, MenuView, type NativeActionEvent } from '@expo/ui/community/menu';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { ActionSheetIOS, Platform, StyleSheet, View } from 'react-native';

import type { ButtonMenuProps, MenuItem, RowMenuProps } from '../services.ts';
import { TOUCH_TARGET_SIZE } from '../ui/theme.ts';

function createActions(items: MenuItem[]): MenuAction[] {
  return items.map(({ label, isChecked, isDestructive }, index) => ({
    id: String(index),
    title: label,
    state: isChecked ? 'on' : undefined,
    attributes: { destructive: isDestructive },
  }));
}

function selectItem(items: MenuItem[], { nativeEvent }: NativeActionEvent): void {
  items[Number(nativeEvent.event)]?.onSelect();
}

export function ButtonMenu({ label, items, children }: ButtonMenuProps): ReactNode {
  return (
    <MenuView style={styles.button} actions={createActions(items)} onPressAction={(event) => selectItem(items, event)}>
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}

/** A SwiftUI menu cannot be opened from code, so iOS uses an action sheet. */
function IosRowMenu({ title, items, onClose }: RowMenuProps): ReactNode {
  const showActionSheet = useEffectEvent(() => {
    const options = [...items.map((item) => item.label), 'Cancel'];
    const destructiveButtonIndex = items.flatMap((item, index) => (item.isDestructive ? [index] : []));
    ActionSheetIOS.showActionSheetWithOptions(
      { title, options, destructiveButtonIndex, cancelButtonIndex: items.length },
      (index) => {
        onClose();
        items[index]?.onSelect();
      },
    );
  });
  useEffect(() => showActionSheet(), []);
  return null;
}

/** MenuView never sees a long press on a pressable child, so the menu opens from an empty anchor beside the row. */
function AndroidRowMenu({ items, onClose }: RowMenuProps): ReactNode {
  const menuRef = useRef<MenuComponentRef>(null);
  useEffect(() => menuRef.current?.show(), []);
  return (
    <MenuView
      ref={menuRef}
      style={styles.anchorPosition}
      actions={createActions(items)}
      onPressAction={(event) => selectItem(items, event)}
      onCloseMenu={onClose}
    >
      <View style={styles.anchor} />
    </MenuView>
  );
}

export const RowMenu = Platform.OS === 'ios' ? IosRowMenu : AndroidRowMenu;

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  anchorPosition: { position: 'absolute', top: '50%', start: 48 },
  anchor: { width: 1, height: 1 },
});

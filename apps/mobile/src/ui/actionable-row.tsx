import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuItem } from '../services.ts';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { useServices } from './services-context.ts';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface RowAction extends MenuItem {
  icon: IconSource;
}

interface ActionableRowProps {
  label: string;
  actions: RowAction[];
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function SwipeActions({ actions, onSelect }: { actions: RowAction[]; onSelect(action: RowAction): void }): ReactNode {
  const colors = useColors();
  return actions.map((action) => (
    <Touchable
      key={action.label}
      label={action.label}
      onPress={() => onSelect(action)}
      style={[styles.action, { backgroundColor: action.isDestructive ? colors.danger : colors.accent }]}
    >
      <Icon source={action.icon} color="onAccent" />
      <AppText variant="chip" color="onAccent" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  ));
}

const ACTION_WIDTH = 76;

/** A pressable row that offers the same actions by swipe, by long press and to screen readers. */
export function ActionableRow({ label, actions, onPress, style, children }: ActionableRowProps): ReactNode {
  const colors = useColors();
  const { RowMenu, playHaptic } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The buttons mount at the first swipe, because most rows are never swiped.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);

  const resetSwipeable = useEffectEvent(() => {
    if (!hasBeenSwiped) return;
    swipeableRef.current?.reset();
    // `reset` leaves the tap gesture of an open row enabled, which would cancel the row's presses.
    swipeableRef.current?.close();
  });
  // FlashList recycles this component for other items, which must not inherit its open state.
  useEffect(() => resetSwipeable(), [label]);

  function selectSwipeAction(action: RowAction): void {
    swipeableRef.current?.close();
    action.onSelect();
  }

  function openMenu(): void {
    playHaptic('selection');
    setIsMenuOpen(true);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => setHasBeenSwiped(true)}
      renderRightActions={() => (
        <View aria-hidden style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {hasBeenSwiped && <SwipeActions actions={actions} onSelect={selectSwipeAction} />}
        </View>
      )}
    >
      <Touchable
        label={label}
        style={style}
        onPress={() => onPress()}
        onLongPress={openMenu}
        accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find((action) => action.label === nativeEvent.actionName)?.onSelect()
        }
      >
        {children}
      </Touchable>
      {isMenuOpen && <RowMenu title={label} items={actions} onClose={() => setIsMenuOpen(false)} />}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 1 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 4 },
  actionLabel: { textAlign: 'center' },
});

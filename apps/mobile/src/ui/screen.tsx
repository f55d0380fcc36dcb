import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './theme.ts';

// Leaves room for a field's error message, or a button, between the caret and the keyboard.
const CARET_KEYBOARD_GAP = 96;

/** The padding that keeps scrolling content clear of the screen's edges, and at a readable width on a tablet. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    paddingTop: 8,
    paddingBottom: insets.bottom + 2 * SCREEN_MARGIN,
    paddingHorizontal: Math.max(SCREEN_MARGIN, insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2),
  };
}

/** A scroll view that keeps the caret of its focused text input above the keyboard. */
export function InputScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CARET_KEYBOARD_GAP} {...props} />;
}

/** A scrolling screen that owns the insets and the keyboard. Use `ListScreen` for content that can grow. */
export function Screen({ children, contentStyle }: { children: ReactNode; contentStyle?: ViewStyle }): ReactNode {
  const padding = useContentPadding();
  return (
    <InputScrollView
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[padding, styles.content, contentStyle]}
    >
      {children}
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});

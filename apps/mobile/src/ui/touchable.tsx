import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getTint, useColors } from './theme.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and the platform's press feedback. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: getTint(colors.text), foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});

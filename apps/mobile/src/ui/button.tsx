import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { type ColorName, CONTROL_RADIUS, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'fill' },
  destructive: { foreground: 'danger', background: 'surface' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the visible text relies on its surroundings. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  trailingIcon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'secondary',
  icon,
  trailingIcon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, background ? { backgroundColor: colors[background] } : styles.plain, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && <Icon source={icon} color={foreground} size={18} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon source={trailingIcon} color={foreground} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: CONTROL_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  plain: { paddingHorizontal: 12 },
  label: { textAlign: 'center' },
});

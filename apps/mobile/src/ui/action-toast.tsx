import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from './button.tsx';

interface ToastAction {
  /** A toast replaces the visible one of the same id. */
  toastId: string;
  label: string;
  onPress(): void;
  durationMs?: number;
}

/** Uses the app's `Button`, because the library's own has neither a role nor a 48-point target. */
export function showActionToast(message: string, { toastId, label, onPress, durationMs }: ToastAction): void {
  function runAction(): void {
    toast.dismiss(toastId);
    onPress();
  }
  // The toast is a live region, which only Android announces.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  toast(message, {
    id: toastId,
    duration: durationMs,
    styles,
    action: <Button label={label} variant="plain" onPress={runAction} />,
  });
}

const styles = StyleSheet.create({
  toast: { paddingVertical: 4, paddingEnd: 4 },
  textContainer: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
});

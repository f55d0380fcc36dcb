import { Alert, type AlertButton } from 'react-native';

import type { AlertOptions } from '../services.ts';

export function showAlert<Value>({
  title,
  message,
  actions = [],
  cancelLabel,
}: AlertOptions<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const actionButtons = actions.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) };
    // Android Back dismisses the alert without pressing a button.
    Alert.alert(title, message, [cancelButton, ...actionButtons], { cancelable: true, onDismiss: () => resolve(null) });
  });
}

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptic } from '../services.ts';

const HAPTIC_PLAYERS: Record<Haptic, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(haptic: Haptic): void {
  // Missing feedback must not fail the action that it accompanies.
  HAPTIC_PLAYERS[haptic]().catch(() => {});
}

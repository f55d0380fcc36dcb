import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';
import { Button } from './button.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { getTint, useColors } from './theme.ts';

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: getTint(colors.accent) }]}>
        <Icon source={icon} color="accent" size={28} />
      </View>
      <AppText variant="headline" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="primary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 56,
  },
  badge: { width: 64, height: 64, borderRadius: 20, alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  text: { textAlign: 'center', maxWidth: 360 },
  action: { marginTop: 12 },
});

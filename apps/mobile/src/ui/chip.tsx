import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { CHIP_RADIUS, type ColorName, getTint, useColors } from './theme.ts';

interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconSource;
  isMonospace?: boolean;
}

export function Chip({ label, color = 'slate', icon, isMonospace }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon source={icon} color={color} size={13} />}
      <AppText variant="chip" color={color} isMonospace={isMonospace} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: CHIP_RADIUS,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});

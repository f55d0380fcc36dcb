import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme.ts';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ source: Source, color = 'textSecondary', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}

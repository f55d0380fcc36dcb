import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, MONOSPACE_FONT, useColors } from './theme.ts';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  isMonospace?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isMonospace,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const fontFamily = isMonospace ? MONOSPACE_FONT : undefined;
  return (
    <Text
      {...textProps}
      style={[variants[variant], { color: colors[color], fontFamily, flexShrink: 1, minWidth: 0 }, style]}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

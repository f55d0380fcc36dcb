import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '../app-text.tsx';
import { type ColorName, useColors } from '../theme.ts';

const SWATCH_SIZE = 12;

interface LegendItemProps {
  label: string;
  color: ColorName;
  /** Distinguishes the series without relying on colour. */
  shape: 'filled' | 'outlined' | 'dashed';
}

export function LegendItem({ label, color, shape }: LegendItemProps): ReactNode {
  const stroke = useColors()[color];
  return (
    <View style={styles.item}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} stroke={stroke} strokeWidth={1.5}>
        {shape === 'dashed' ? (
          <Line x1={6} x2={6} y1={0} y2={SWATCH_SIZE} strokeDasharray={[3, 2]} />
        ) : (
          <Rect x={1} y={1} width={10} height={10} rx={2} fill={shape === 'filled' ? stroke : 'none'} />
        )}
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function Legend({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.legend}>{children}</View>;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

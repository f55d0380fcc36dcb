import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../app-text.tsx';
import { type ColorName, useColors } from '../theme.ts';

const BAR_HEIGHT = 8;
// Keeps a value near zero visible.
const MIN_BAR_FRACTION = 0.025;

interface BarRow {
  label: string;
  valueText: string;
  color: ColorName;
  /** The bar's interval on an axis from 0 to `axisLength`. */
  start: number;
  end: number;
}

interface BarRowsProps {
  rows: BarRow[];
  axisLength: number;
  isMonospace?: boolean;
}

/** A horizontal bar chart. Each row's label and value are its text alternative. */
export function BarRows({ rows, axisLength, isMonospace }: BarRowsProps): ReactNode {
  const colors = useColors();

  return rows.map(({ label, valueText, color, start, end }, index) => {
    const widthFraction = Math.max(MIN_BAR_FRACTION, (end - start) / (axisLength || 1));
    const startFraction = Math.max(0, end / (axisLength || 1) - widthFraction);
    return (
      <View key={index} accessible role="img" aria-label={`${label}, ${valueText}`} style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="captionStrong" isMonospace={isMonospace}>
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {valueText}
          </AppText>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.fill} />
          <Rect
            x={`${startFraction * 100}%`}
            width={`${widthFraction * 100}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colors[color]}
          />
        </Svg>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { gap: 4 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});

import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../app-text.tsx';
import { useColors } from '../theme.ts';

const PLOT_HEIGHT = 150;
// Half the line height of an axis label, so that each grid line meets the middle of its label.
const VERTICAL_INSET = 9;
const HORIZONTAL_INSET = 5;

export interface PlotScale {
  /** `fraction` runs from 0 at the start of the axis to 1 at its end. */
  getX(fraction: number): number;
  getY(count: number): number;
}

interface PlotProps {
  /** The text alternative, which a screen reader announces instead of the drawing. */
  description: string;
  maxCount: number;
  startLabel: string;
  endLabel: string;
  renderMarks(scale: PlotScale): ReactNode;
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
}

/** The axes and grid of a chart of counts over time. */
export function Plot({ description, maxCount, startLabel, endLabel, renderMarks }: PlotProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const middleCount = Math.max(1, Math.ceil(maxCount / 2));
  const gridCounts = [2 * middleCount, middleCount, 0];
  const scale: PlotScale = {
    getX: (fraction) => HORIZONTAL_INSET + fraction * Math.max(0, width - 2 * HORIZONTAL_INSET),
    getY: (count) => VERTICAL_INSET + (1 - count / (2 * middleCount)) * (PLOT_HEIGHT - 2 * VERTICAL_INSET),
  };

  return (
    <View accessible role="img" aria-label={description} style={styles.plot}>
      <View style={styles.countAxis}>
        {gridCounts.map((count) => (
          <AxisLabel key={count} text={count.toLocaleString()} />
        ))}
      </View>
      <View style={styles.area} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {gridCounts.map(scale.getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.separator} />
          ))}
          {renderMarks(scale)}
        </Svg>
        <View style={styles.timeAxis}>
          <AxisLabel text={startLabel} />
          <AxisLabel text={endLabel} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // SVG coordinates are not mirrored in a right-to-left layout, so neither are the labels.
  plot: { flexDirection: 'row', direction: 'ltr', gap: 8 },
  countAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  area: { flex: 1 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});

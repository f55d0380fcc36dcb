import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_RADIUS, useColors } from './theme.ts';

function Separator(): ReactNode {
  const colors = useColors();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

/** A padded surface for free-form content. */
export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.first, styles.last, styles.padded, { backgroundColor: colors.surface }, style]}>
      {children}
    </View>
  );
}

/** A surface for a few rows, with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.first, styles.last, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** One cell of a virtualized list. Adjacent cells look like a `RowGroup`. */
export function RowCell({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[isFirst && styles.first, isLast && styles.last, { backgroundColor: colors.surface }]}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS, overflow: 'hidden' },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS, overflow: 'hidden' },
  padded: { padding: 16, gap: 12 },
  separator: { height: 1 },
});

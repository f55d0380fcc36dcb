import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** Filled when checked, because an outlined check is the icon of the Task kind. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  const colors = useColors();
  if (!isChecked) return <View style={[styles.box, { borderColor: colors.textSecondary }]} />;
  return (
    <View style={[styles.box, { borderColor: colors.accent, backgroundColor: colors.accent }]}>
      <Icon source={Check} color="onAccent" size={16} />
    </View>
  );
}

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxRow({ title, subtitle, isChecked, onPress }: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
    >
      <ListRow title={title} subtitle={subtitle} trailing={<CheckboxIcon isChecked={isChecked} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { width: 20, height: 20, borderWidth: 2, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
});

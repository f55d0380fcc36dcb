import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../app-text.tsx';
import { Icon, type IconSource } from '../icon.tsx';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE, useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

interface FieldButtonProps {
  label: string;
  /** Undefined when the field is empty. */
  valueText: string | undefined;
  isMonospace?: boolean;
  icon: IconSource;
  onPress(): void;
  trailing?: ReactNode;
}

/** A form control that shows its value and opens a picker. */
export function FieldButton({ label, valueText, isMonospace, icon, onPress, trailing }: FieldButtonProps): ReactNode {
  const colors = useColors();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      <Touchable label={`${label}, ${valueText ?? 'None'}`} onPress={openPicker} style={styles.button}>
        <AppText color={valueText ? 'text' : 'textSecondary'} isMonospace={isMonospace} numberOfLines={2}>
          {valueText ?? 'None'}
        </AppText>
        <Icon source={icon} size={18} />
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
  },
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MenuItem } from '../services.ts';
import { Icon, type IconSource } from './icon.tsx';
import { useServices } from './services-context.ts';
import { type ColorName, TOUCH_TARGET_SIZE } from './theme.ts';
import { Touchable } from './touchable.tsx';

const ICON_SIZE = 22;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  color?: ColorName;
  onPress(): void;
}

export function IconButton({ icon, label, color = 'accent', onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon source={icon} color={color} size={ICON_SIZE} />
    </Touchable>
  );
}

/** An icon button that opens the platform's menu. */
export function MenuButton({ icon, label, items }: { icon: IconSource; label: string; items: MenuItem[] }): ReactNode {
  const { ButtonMenu } = useServices();
  return (
    <ButtonMenu label={label} items={items}>
      <View style={styles.button}>
        <Icon source={icon} color="accent" size={ICON_SIZE} />
      </View>
    </ButtonMenu>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

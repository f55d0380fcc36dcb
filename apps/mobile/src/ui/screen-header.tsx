import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Sets the native header of the screen that renders it. `children` are its action buttons. New `children` render the
 * whole navigator, so a screen that renders often has its header in a memoized component.
 */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = children ? () => <View style={styles.actions}>{children}</View> : undefined;
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, children]);
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});

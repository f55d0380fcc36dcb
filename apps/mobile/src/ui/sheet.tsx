import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';
import { IconButton } from './icon-button.tsx';
import { useColors } from './theme.ts';

const MAX_HEIGHT = '80%';

interface SheetProps {
  title: string;
  /** Makes the bottom sheet only as high as `children`, which then cannot be a virtualized list. */
  isCompact?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted: the system page sheet on iOS, and a bottom sheet over a scrim on Android. */
export function Sheet({ title, isCompact, onClose, children }: SheetProps): ReactNode {
  const { background: backgroundColor, separator: borderColor } = useColors();
  const navigation = use(NavigationContext);
  // A share or a link can open a screen meanwhile. Android would put it beneath the sheet, and on iOS
  // react-native-screens would dismiss the sheet without `onRequestClose`.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  // The keyboard of the screen beneath would cover a compact sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
      </View>
      {children}
    </>
  );

  if (Platform.OS === 'ios') {
    return (
      <Modal
        animationType="slide"
        presentationStyle="pageSheet"
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        allowSwipeDismissal
        onRequestClose={onClose}
      >
        <View style={[styles.pageSheet, { backgroundColor }]}>{content}</View>
      </Modal>
    );
  }
  return (
    <Modal animationType="fade" transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Pressable aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]} onPress={onClose} />
      <View style={[styles.bottomSheet, !isCompact && styles.fullHeight, { backgroundColor, borderColor }]}>
        {content}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 20,
    paddingEnd: 8,
    paddingTop: 8,
  },
  pageSheet: { flex: 1 },
  fullHeight: { height: MAX_HEIGHT },
  scrim: { backgroundColor: '#00000080' },
  bottomSheet: {
    maxHeight: MAX_HEIGHT,
    marginTop: 'auto',
    // In the dark theme the scrim alone does not set the sheet apart.
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
  },
});

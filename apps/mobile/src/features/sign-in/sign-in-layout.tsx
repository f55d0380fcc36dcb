import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import appIcon from '../../../assets/icon.png';
import { AppText } from '../../ui/app-text.tsx';
import { Screen } from '../../ui/screen.tsx';

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function SignInLayout({ title, message, children }: SignInLayoutProps): ReactNode {
  return (
    <SafeAreaView style={styles.container}>
      <Screen contentStyle={styles.content}>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.logo} />
          <AppText role="heading" variant="title" style={styles.centered}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.centered}>
            {message}
          </AppText>
        </View>
        {children}
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  identity: { alignItems: 'center', gap: 8, marginBottom: 20 },
  logo: { width: 72, height: 72, borderRadius: 16, marginBottom: 8 },
  centered: { textAlign: 'center', maxWidth: 320 },
});

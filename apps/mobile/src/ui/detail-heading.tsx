import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';

interface DetailHeadingProps {
  title: string;
  description: string;
  children?: ReactNode;
}

/** The name and description at the top of a detail screen. */
export function DetailHeading({ title, description, children }: DetailHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {description !== '' && (
        <AppText color="textSecondary" selectable>
          {description}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
});

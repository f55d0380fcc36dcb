import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text.tsx';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

/** The label above a form control and the error beneath it. */
export function FieldFrame({
  label,
  errorMessage,
  children,
}: {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.frame}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  text: { paddingHorizontal: 4 },
});

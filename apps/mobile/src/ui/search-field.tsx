import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './icon.tsx';
import { IconButton } from './icon-button.tsx';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE, useColors } from './theme.ts';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon source={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" color="textSecondary" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingStart: 12, borderRadius: CONTROL_RADIUS },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, fontSize: 16 },
});

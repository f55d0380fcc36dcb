import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { type Option, OptionSheet } from './option-sheet.tsx';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface PillProps extends TouchableProps {
  text: string;
  isActive: boolean;
  trailingIcon?: IconSource;
}

/** A compact toggle whose touch target is taller than its visible shape. */
export function Pill({ text, isActive, trailingIcon, ...touchableProps }: PillProps): ReactNode {
  const colors = useColors();
  const foreground = isActive ? 'onAccent' : 'text';
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: isActive ? colors.accent : colors.fill }]}>
        <AppText variant="captionStrong" color={foreground} numberOfLines={1}>
          {text}
        </AppText>
        {trailingIcon && <Icon source={trailingIcon} color={foreground} size={14} />}
      </View>
    </Touchable>
  );
}

/** A row of pills that scrolls to the screen's edges. */
export function PillBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

interface FilterPillProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterPill<Value>({ title, anyLabel, options, value, onChange }: FilterPillProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pill
        label={`${title} filter, ${selectedLabel ?? anyLabel}`}
        text={selectedLabel ?? title}
        isActive={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SCREEN_MARGIN, marginVertical: 4 },
  barContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 240, justifyContent: 'center', borderRadius: 20 },
  pill: {
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 20,
  },
});

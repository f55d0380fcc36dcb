import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { ActionableRow, type RowAction } from './actionable-row.tsx';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useOptimisticValue } from './use-optimistic-value.ts';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Short secondary text at the end of the row. */
  detail?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  isMonospace?: boolean;
  isDetailMonospace?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  /** Requires `onPress`. */
  actions?: RowAction[];
}

export function ListRow({
  title,
  subtitle,
  detail,
  icon,
  trailing,
  isMonospace,
  isDetailMonospace,
  onPress,
  actions,
}: ListRowProps): ReactNode {
  const label = [title, subtitle, detail].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && <Icon source={icon} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" isMonospace={isMonospace} numberOfLines={onPress ? 3 : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={onPress ? 2 : undefined}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {detail ? (
        <AppText
          variant="caption"
          color="textSecondary"
          isMonospace={isDetailMonospace}
          numberOfLines={2}
          style={styles.detail}
        >
          {detail}
        </AppText>
      ) : null}
      {trailing}
      {onPress && <Icon source={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  if (!actions)
    return (
      <Touchable label={label} onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  return (
    <ActionableRow label={label} onPress={onPress} actions={actions} style={styles.row}>
      {content}
    </ActionableRow>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  /** Resolves with false when the value was not saved. */
  onChange(value: boolean): Promise<boolean> | void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // `Switch` moves the native thumb back unless its next render has the new value.
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={shownValue}
          onValueChange={changeValue}
          trackColor={{ true: colors.accent, false: colors.textSecondary }}
          // Android's default is the teal of its base theme. On iOS a custom colour removes the thumb's shadow.
          thumbColor={Platform.OS === 'ios' ? undefined : '#FFFFFF'}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  detail: { maxWidth: '45%', textAlign: 'right' },
});

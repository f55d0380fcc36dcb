import { FlashList } from '@shopify/flash-list';
import { getSearchTerms, normalizeSearchText } from '@tracker/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowCell } from './card.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { ListRow } from './list-row.tsx';
import { SearchField } from './search-field.tsx';
import { EmptySection } from './section.tsx';
import { Sheet } from './sheet.tsx';
import { SCREEN_MARGIN } from './theme.ts';
import { Touchable } from './touchable.tsx';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: Option<unknown>;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  const { label, description, icon } = option;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={description ? `${label}, ${description}` : label}
      onPress={onPress}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={isSelected && <Icon source={Check} color="accent" />}
      />
    </Touchable>
  );
}

function filterOptions<Value>(options: Option<Value>[], searchText: string): Option<Value>[] {
  const terms = getSearchTerms(searchText);
  return options.filter(({ label, description = '' }) =>
    terms.every((term) => normalizeSearchText(`${label} ${description}`).includes(term)),
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

interface ControlledOptionSheetProps<Value> extends OptionSheetProps<Value> {
  /** Null hides the search field. */
  search: { label?: string; value: string; onChange(value: string): void } | null;
  emptyText?: string;
  onEndReached?(): void;
}

/** An `OptionSheet` whose caller searches and pages `options`, for lists too long to hold in memory. */
export function ControlledOptionSheet<Value>({
  title,
  options,
  selectedValue,
  search,
  emptyText = search?.value ? 'No matches' : 'Nothing to choose from',
  onEndReached,
  onSelect,
  onClose,
}: ControlledOptionSheetProps<Value>): ReactNode {
  const insets = useSafeAreaInsets();

  function selectOption({ value }: Option<Value>): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {search && (
        <View style={styles.search}>
          <SearchField label="Search" {...search} />
        </View>
      )}
      <FlashList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => (
          <RowCell isFirst={index === 0} isLast={index === options.length - 1}>
            <OptionRow option={item} isSelected={item.value === selectedValue} onPress={() => selectOption(item)} />
          </RowCell>
        )}
        ListEmptyComponent={<EmptySection text={emptyText} />}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
      />
    </Sheet>
  );
}

/** A sheet for choosing one option, searchable when long. It closes on selection. */
export function OptionSheet<Value>({ options, ...sheetProps }: OptionSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <ControlledOptionSheet
      {...sheetProps}
      options={filterOptions(options, searchText)}
      search={options.length >= MIN_SEARCHABLE_OPTION_COUNT ? { value: searchText, onChange: setSearchText } : null}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});

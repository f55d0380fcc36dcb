import { FlashList } from '@shopify/flash-list';
import { getSearchTerms, normalizeSearchText } from '@tracker/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowCell, RowGroup } from './card.tsx';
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
  /** For a version label or a build number. */
  isMonospace?: boolean;
}

interface SelectionProps<Value> {
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

function OptionRow<Value>({
  option,
  selectedValue,
  onSelect,
  onClose,
}: SelectionProps<Value> & { option: Option<Value> }): ReactNode {
  const { label, description, icon, isMonospace } = option;
  const isSelected = option.value === selectedValue;

  function selectOption(): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={description ? `${label}, ${description}` : label}
      onPress={selectOption}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        isMonospace={isMonospace}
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

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  title: string;
  options: Option<Value>[];
}

interface ControlledOptionSheetProps<Value> extends OptionSheetProps<Value> {
  /** Null for a few options, which get a compact sheet. */
  search: { label?: string; value: string; onChange(value: string): void } | null;
  emptyText?: string;
  onEndReached?(): void;
}

/** An `OptionSheet` whose caller searches and pages `options`, for lists too long to hold in memory. */
export function ControlledOptionSheet<Value>({
  title,
  options,
  search,
  emptyText = search?.value ? 'No matches' : 'Nothing to choose from',
  onEndReached,
  ...selectionProps
}: ControlledOptionSheetProps<Value>): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN };

  return (
    <Sheet title={title} isCompact={!search} onClose={selectionProps.onClose}>
      {search ? (
        <>
          <View style={styles.search}>
            <SearchField label="Search" {...search} />
          </View>
          <FlashList
            data={options}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item, index }) => (
              <RowCell isFirst={index === 0} isLast={index === options.length - 1}>
                <OptionRow option={item} {...selectionProps} />
              </RowCell>
            )}
            ListEmptyComponent={<EmptySection text={emptyText} />}
            onEndReached={onEndReached}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={padding}
          />
        </>
      ) : (
        <ScrollView style={styles.compactList} keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
          {options.length === 0 && <EmptySection text={emptyText} />}
          <RowGroup>
            {options.map((option) => (
              <OptionRow key={String(option.value)} option={option} {...selectionProps} />
            ))}
          </RowGroup>
        </ScrollView>
      )}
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
  compactList: { flexGrow: 0 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});

import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../empty-state';
import { List } from '../list';
import { Loading } from '../loading';
import type { Option } from '../option';
import { Sheet, type SheetProps } from '../overlay/sheet';
import { SearchField } from '../search-field';
import { useIsDesk } from '../theme';
import { useSearch } from '../use-search';
import { OptionRow } from './option-row';

export interface OptionSource<Value> {
  options: readonly Option<Value>[];
  /** Hands the search to the caller, who then passes only the options that match. */
  onSearch?: (text: string) => void;
  onEndReached?: () => void;
  loading?: boolean;
  /** Said when there are no options: why, or what to do about it. */
  emptyText?: string;
}

interface Props<Value>
  extends OptionSource<Value>, Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'mainAction'> {
  chosen?: readonly Value[];
  multiple?: boolean;
  onPick: (option: Option<Value>) => void;
}

const MOST_WITHOUT_SEARCH = 7;

function wordsOf({ plate = '', label, detail = '' }: Option<unknown>): string {
  return `${plate} ${label} ${detail}`;
}

/** So that 304 comes before A-304. */
function exactPlatesFirst<Value>(
  options: readonly Option<Value>[],
  search: string,
): Option<Value>[] {
  const words = search.toLowerCase().split(' ');
  const isExact = ({ plate }: Option<Value>): boolean =>
    !!plate && words.includes(plate.toLowerCase());
  return [...options.filter(isExact), ...options.filter((option) => !isExact(option))];
}

/** A searchable list to choose from. Closing it after a pick is up to the caller. */
export function PickerSheet<Value>({
  options,
  onSearch,
  onEndReached,
  loading,
  emptyText,
  chosen = [],
  multiple,
  onPick,
  ...sheet
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const found = useSearch(options, search, onSearch ? undefined : wordsOf);
  const matches = useMemo(() => exactPlatesFirst(found, search), [found, search]);

  const row = (option: Option<Value>, key?: number): ReactNode => (
    <OptionRow
      key={key}
      option={option}
      kind={multiple ? 'checkbox' : 'radio'}
      checked={chosen.includes(option.value)}
      onPress={() => onPick(option)}
    />
  );
  const nothing = loading ? (
    <Loading />
  ) : (
    <EmptyState
      compact
      icon="search"
      title={emptyText ?? t(search ? 'ui.noMatch' : 'ui.nothingToChoose')}
    />
  );

  if (!onSearch && options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>{options.length === 0 ? nothing : <View>{options.map(row)}</View>}</Sheet>
    );
  }
  return (
    <Sheet {...sheet} fill>
      <SearchField
        value={search}
        autoFocus={isDesk}
        onChange={(text) => {
          setSearch(text);
          onSearch?.(text);
        }}
      />
      {matches.length === 0 ? (
        nothing
      ) : (
        <List
          data={matches}
          keyExtractor={({ value }) => String(value)}
          renderItem={({ item }) => <>{row(item)}</>}
          onEndReached={onEndReached}
        />
      )}
    </Sheet>
  );
}

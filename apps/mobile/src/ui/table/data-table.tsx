import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Row, Stack } from '../layout';
import { List } from '../list';
import { Loading } from '../loading';
import { SearchField } from '../search-field';
import { Text } from '../text';
import { useIsDesk } from '../theme';
import { useFirstRows } from '../use-first-rows';
import { useSearch } from '../use-search';
import { Selector } from './selector';
import { sortRows } from './sort-rows';
import { TableHead } from './table-head';
import { TableRow } from './table-row';
import type { Sort, TableShape } from './types';

interface Props<Item> extends TableShape<Item> {
  /** Names the table for screen readers. */
  label: string;
  rows: readonly Item[];
  /** Shown in place of the table when there are no rows. */
  empty?: ReactNode;
  /** Adds a search over this text of each row. */
  searchText?: (item: Item) => string;
  searchLabel?: string;
  /** Controls beside the search. */
  filters?: ReactNode;
  /** On a phone, stands above the rows and scrolls away with them. */
  phoneIntro?: ReactNode;
  initialSort?: Sort;
  onEndReached?: () => void;
  loadingMore?: boolean;
  /** Draws every row and does no scrolling: for a short table on a page that scrolls. */
  inline?: boolean;
  /** Keeps an inline table to this many rows until more are asked for. */
  firstRows?: number;
}

/** A table at a desk and a list on a phone. Unless it is inline, it needs a `fill` screen. */
export function DataTable<Item>({
  label,
  rows,
  empty,
  searchText,
  searchLabel,
  filters,
  phoneIntro,
  initialSort,
  onEndReached,
  loadingMore,
  inline,
  firstRows = Infinity,
  ...shape
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState(initialSort);
  const { columns, selection, rowKey } = shape;

  const sortBy = sort && columns[sort.column]?.sortBy;
  const sorted = useMemo(() => sortRows(rows, sortBy, sort?.descending), [rows, sortBy, sort]);
  const shown = useSearch(sorted, search, searchText);
  const [first, showMore] = useFirstRows(shown, firstRows);
  const searchable = searchText !== undefined && rows.length > 0;
  const selector = selection && (
    <Selector label={t('ui.selectAll')} selection={selection} keys={shown.map(rowKey)} />
  );
  const phoneHead = isDesk ? null : (
    <Stack gap="sm">
      {phoneIntro}
      {selector && (
        <Row>
          {selector}
          <Text variant="strong" color="muted">
            {t('ui.selectAll')}
          </Text>
        </Row>
      )}
    </Stack>
  );

  return (
    <Stack grow={!inline}>
      {(searchable || filters) && (
        <Stack gap="sm" style={isDesk && styles.toolbar}>
          {searchable && (
            <View style={isDesk && styles.search}>
              <SearchField label={searchLabel} value={search} onChange={setSearch} />
            </View>
          )}
          {filters}
        </Stack>
      )}
      {rows.length === 0 && empty}
      {rows.length > 0 && shown.length === 0 && (
        <EmptyState
          compact={inline}
          icon="search"
          title={t('ui.noMatch')}
          message={t('ui.noMatchHint')}
        />
      )}
      {shown.length > 0 && (
        <Stack grow={!inline} gap="none" role={isDesk ? 'table' : 'group'} aria-label={label}>
          {isDesk && (
            <TableHead
              columns={columns}
              sort={sort}
              onSort={setSort}
              selector={selector}
              hasActions={shape.actions !== undefined}
            />
          )}
          {inline && phoneHead}
          {inline ? (
            first.map((item) => <TableRow key={rowKey(item)} item={item} shape={shape} />)
          ) : (
            <List
              role={isDesk ? 'rowgroup' : undefined}
              data={shown}
              ListHeaderComponent={phoneHead}
              keyExtractor={rowKey}
              renderItem={({ item }) => <TableRow item={item} shape={shape} />}
              onEndReached={onEndReached}
            />
          )}
        </Stack>
      )}
      {showMore && <Button variant="quiet" {...showMore} />}
      {loadingMore && <Loading compact />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  search: { width: 320 },
});

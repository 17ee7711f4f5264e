import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useIsWide, useTheme } from '../theme';
import { space, target } from '../tokens';
import { Touchable } from '../touchable';
import { cellStyle } from './cell-style';
import type { Column, Sort } from './types';

interface Props<Item> {
  columns: readonly Column<Item>[];
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
  selector: ReactNode;
  hasActions: boolean;
}

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down', none: 'arrow-up-down' } as const;

export function TableHead<Item>({
  columns,
  sort,
  onSort,
  selector,
  hasActions,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const direction = sort?.descending ? 'descending' : 'ascending';
  return (
    <Row role="row" gap="none" style={{ minHeight: target.regular, backgroundColor: colors.band }}>
      {selector && <View role="columnheader">{selector}</View>}
      {columns.map((column, index) => {
        if (column.wideOnly && !isWide) return null;
        const order = sort?.column === index ? direction : 'none';
        const title = (
          <Text variant="label" color={order === 'none' ? 'muted' : 'ink'} align={column.align}>
            {column.title}
          </Text>
        );
        return (
          <View
            key={index}
            role="columnheader"
            aria-sort={column.sortBy && order}
            style={cellStyle(column)}
          >
            {column.sortBy ? (
              <Touchable
                onPress={() => onSort({ column: index, descending: order === 'ascending' })}
                style={[styles.sorter, column.align && styles.reversed]}
              >
                {title}
                <Icon
                  name={ARROWS[order]}
                  size={14}
                  color={order === 'none' ? 'outline' : 'accent'}
                />
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
      {hasActions && (
        <View role="cell" aria-label={t('ui.actions')} style={{ width: target.regular }} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.xs,
    minHeight: target.regular,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
  },
  reversed: { flexDirection: 'row-reverse' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../list-row';
import { Menu } from '../overlay/menu';
import { TextOrNode } from '../text';
import { useIsDesk, useIsWide, useTheme } from '../theme';
import { space, target } from '../tokens';
import { Touchable } from '../touchable';
import { cellStyle } from './cell-style';
import { Selector } from './selector';
import type { TableShape } from './types';

export function TableRow<Item>({
  item,
  shape,
}: {
  item: Item;
  shape: TableShape<Item>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const { selection, onOpen } = shape;
  const columns = shape.columns.filter(({ wideOnly }) => isWide || !wideOnly);
  const content = shape.phoneRow(item);
  const actions = shape.actions?.(item);
  const open = onOpen && ((): void => onOpen(item));
  const selector = selection && (
    <Selector
      label={t('ui.select', { subject: content.title })}
      selection={selection}
      keys={[shape.rowKey(item)]}
    />
  );

  if (!isDesk) return <ListRow {...content} onPress={open} actions={actions} selector={selector} />;

  const style = [styles.row, { borderColor: colors.rule }];
  const cells = (
    <>
      {selector && <View role="cell">{selector}</View>}
      {columns.map((column, index) => (
        <View key={index} role="cell" style={[cellStyle(column), styles.cell]}>
          <TextOrNode
            variant={column.strong ? 'strong' : 'body'}
            align={column.align}
            tabular={column.align === 'right'}
            numberOfLines={3}
          >
            {column.cell(item)}
          </TextOrNode>
        </View>
      ))}
      {actions && (
        <View role="cell" style={styles.menu}>
          <Menu actions={actions} subject={content.title} />
        </View>
      )}
    </>
  );
  return open ? (
    <Touchable role="row" onPress={open} style={style}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, borderBottomWidth: 1 },
  cell: { paddingVertical: space.sm },
  menu: { width: target.regular },
});

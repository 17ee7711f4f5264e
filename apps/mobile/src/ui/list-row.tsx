import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Menu } from './overlay/menu';
import { Text, TextOrNode } from './text';
import { useHasLargeText, useTheme } from './theme';
import { space, target } from './tokens';
import { Touchable } from './touchable';

export interface RowContent {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Before the title: usually a door plate. */
  leading?: ReactNode;
  /** After the title: a status, a count or a figure. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside what `onPress` covers. */
  control?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

interface Props extends RowContent {
  onPress?: () => unknown;
  actions?: readonly Action[];
  /** A control of its own at the start of the row. */
  selector?: ReactNode;
  /** Controls on a line of their own, outside what `onPress` covers. */
  footer?: ReactNode;
  /** Marks the row that the person is at. */
  current?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  control,
  children,
  onPress,
  actions,
  selector,
  footer,
  current,
}: Props): ReactNode {
  const { colors } = useTheme();
  const stacked = useHasLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} size={24} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <TextOrNode variant="caption" color="muted">
          {subtitle}
        </TextOrNode>
        {children}
        {stacked && trailing != null && (
          <Row>
            <TextOrNode tabular>{trailing}</TextOrNode>
          </Row>
        )}
      </View>
      {!stacked && trailing != null && (
        <View style={styles.trailing}>
          <TextOrNode align="right" tabular>
            {trailing}
          </TextOrNode>
        </View>
      )}
    </>
  );
  const ruled = { borderBottomWidth: 1, borderColor: colors.rule };
  const row = (
    <Row style={!footer && ruled}>
      {selector}
      {onPress ? (
        <Touchable onPress={onPress} fill={current ? 'accentSoft' : undefined} style={styles.body}>
          {content}
          {!actions?.length && !control && <Icon name="chevron-right" color="muted" />}
        </Touchable>
      ) : (
        <View style={[styles.body, current && { backgroundColor: colors.accentSoft }]}>
          {content}
        </View>
      )}
      {control}
      {actions && <Menu actions={actions} subject={title} />}
    </Row>
  );
  if (!footer) return row;
  return (
    <View style={[ruled, styles.withFooter]}>
      {row}
      {footer}
    </View>
  );
}

/** How far a row's tint reaches past its text. A list that clips must leave this much room. */
export const rowBleed = space.sm;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.large,
    paddingVertical: space.md,
    paddingHorizontal: rowBleed,
    marginHorizontal: -rowBleed,
  },
  withFooter: { paddingBottom: space.md },
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});

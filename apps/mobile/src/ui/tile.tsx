import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Text, TextOrNode } from './text';
import { useTheme } from './theme';
import { radius, space, target } from './tokens';
import { Touchable } from './touchable';

interface Props extends Pick<Action, 'label' | 'icon' | 'onPress' | 'disabled'> {
  /** A count or a state, under the label. */
  detail?: ReactNode;
}

/** A button with its pictogram on top. Three share a stretched `Row` on the narrowest phone. */
export function Tile({ label, icon, detail, ...control }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...control} style={[styles.tile, { borderColor: colors.outline }]}>
      {icon && <Icon name={icon} size={22} />}
      <Text variant="strong" align="center" maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </Text>
      <TextOrNode variant="caption" color="muted">
        {detail}
      </TextOrNode>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    minHeight: target.large,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius,
  },
  label: { marginVertical: 'auto', paddingTop: 2 },
});

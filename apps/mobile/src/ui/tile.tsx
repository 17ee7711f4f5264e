import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Text, TextOrNode } from './text';
import { useTheme } from './theme';
import { boxedTextScale, radius, space, target } from './tokens';
import { Touchable } from './touchable';

interface Props extends Pick<Action, 'label' | 'icon' | 'onPress'> {
  /** A count or a state, under the label. */
  detail?: string;
  /** The detail tells of something that waits for the person. */
  waiting?: boolean;
}

/** A button with its pictogram on top. Three share a stretched `Row` on the narrowest phone. */
export function Tile({ label, icon, detail, waiting, ...control }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...control} style={[styles.tile, { borderColor: colors.outline }]}>
      {icon && <Icon name={icon} size={22} />}
      <Text
        variant="strong"
        align="center"
        maxFontSizeMultiplier={boxedTextScale}
        style={styles.label}
      >
        {label}
      </Text>
      <TextOrNode
        variant={waiting ? 'label' : 'caption'}
        color={waiting ? 'accent' : 'muted'}
        maxFontSizeMultiplier={boxedTextScale}
      >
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
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius,
  },
  label: { paddingTop: 2 },
});

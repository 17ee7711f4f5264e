import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DoorPlate } from '../door-plate';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { rowBleed } from '../list-row';
import { Mark, type MarkKind } from '../mark';
import type { Option } from '../option';
import { Text, TextOrNode } from '../text';
import { useTheme } from '../theme';
import { space, target } from '../tokens';
import { Touchable } from '../touchable';

interface Props {
  option: Omit<Option, 'value'>;
  kind: MarkKind;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** A whole row that is one checkbox, radio button or switch. */
export function OptionRow({ option, kind, checked, onPress, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.bleed}
    >
      <Row gap="md" style={[styles.row, { borderColor: colors.rule }]}>
        {option.icon && <Icon name={option.icon} size={24} />}
        {option.plate !== undefined && <DoorPlate number={option.plate} />}
        <Stack grow gap="none">
          <Text variant="strong">{option.label}</Text>
          <TextOrNode variant="caption" color="muted">
            {option.detail}
          </TextOrNode>
        </Stack>
        <Mark kind={kind} checked={checked} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bleed: { paddingHorizontal: rowBleed, marginHorizontal: -rowBleed },
  row: { minHeight: target.large, paddingVertical: space.sm, borderBottomWidth: 1 },
});

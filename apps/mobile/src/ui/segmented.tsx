import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import type { Option } from './option';
import { Text } from './text';
import { useIsDesk, useTheme } from './theme';
import { boxedTextScale, largeTextScale, radius, space, target } from './tokens';
import { Touchable } from './touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  large?: boolean;
}

/** Two to four views of one thing, joined in a bar. */
export function Segmented<Value>({ label, ...choice }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, { backgroundColor: colors.band, outlineColor: colors.outline }]}
    >
      <Segments {...choice} style={styles.share} />
    </View>
  );
}

/** A filter with any number of choices, which wrap at a desk and scroll sideways on a phone. */
export function Chips<Value>({ label, ...choice }: Props<Value>): ReactNode {
  const isDesk = useIsDesk();
  const chips = (
    <Row wrap={isDesk} role="radiogroup" aria-label={label}>
      <Segments {...choice} />
    </Row>
  );
  if (isDesk) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

function Segments<Value>({
  options,
  value,
  onChange,
  ...look
}: Omit<Props<Value>, 'label'> & Pick<SegmentProps, 'style'>): ReactNode {
  return options.map((option) => (
    <Segment
      key={String(option.value)}
      {...look}
      option={option}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

interface SegmentProps {
  option: Option<unknown>;
  chosen: boolean;
  onPress: () => void;
  large?: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  /** Takes an equal share of one line, in smaller lettering. */
  even?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segment({
  option,
  chosen,
  onPress,
  large,
  role = 'radio',
  disabled,
  even,
  style,
}: SegmentProps): ReactNode {
  const lettering = large ? 'lead' : 'strong';
  const ink = chosen ? 'ground' : 'ink';
  return (
    <Touchable
      role={role}
      disabled={disabled}
      aria-checked={chosen}
      fill={chosen ? 'ink' : 'band'}
      onPress={onPress}
      style={[styles.segment, large && styles.large, even && styles.even, style]}
    >
      {option.icon && <Icon name={option.icon} color={ink} />}
      <Text
        variant={even ? 'label' : lettering}
        color={ink}
        align="center"
        maxFontSizeMultiplier={even ? boxedTextScale : largeTextScale}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    outlineWidth: 1,
    outlineStyle: 'solid',
    borderRadius: radius,
    maxWidth: '100%',
  },
  strip: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    outlineOffset: -2,
    minHeight: target.regular,
    minWidth: target.regular,
    paddingHorizontal: space.md,
    borderRadius: radius,
  },
  even: { flex: 1, paddingHorizontal: 0 },
  share: { flexGrow: 1, flexShrink: 1 },
  large: { minHeight: target.large },
});

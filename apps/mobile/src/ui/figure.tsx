import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text, TextOrNode } from './text';
import { radius, space, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: string | number;
  /** The counts behind a percentage, or a unit. */
  fraction?: string;
  tone?: Tone;
  /** On one line, with the value at the right and no fraction. */
  compact?: boolean;
  /** Opens what is behind the figure. */
  onPress?: () => void;
  /** Under the figure: a status or a progress bar. */
  children?: ReactNode;
}

export function Figure({
  label,
  value,
  fraction,
  tone = 'neutral',
  compact,
  onPress,
  children,
}: Props): ReactNode {
  const color = tone === 'neutral' ? 'ink' : tones[tone].strong;
  const content = (
    <>
      <Row gap="xs">
        <Text variant="strong" color="muted" numberOfLines={compact ? 1 : undefined}>
          {label}
        </Text>
        {onPress && <Icon name="arrow-right" size={16} color="accent" />}
        {compact && (
          <Text variant="title" color={color} tabular style={styles.atRight}>
            {value}
          </Text>
        )}
      </Row>
      {!compact && (
        <Row wrap align="flex-end" style={styles.numbers}>
          <Text variant="figure" color={color} tabular>
            {value}
          </Text>
          <TextOrNode color="muted" tabular style={styles.fraction}>
            {fraction}
          </TextOrNode>
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.figure, styles.pressable]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.figure}>{content}</View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.xs },
  pressable: { padding: space.sm, margin: -space.sm, borderRadius: radius },
  atRight: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.sm },
  numbers: { rowGap: 0 },
  fraction: { marginBottom: 5 },
});

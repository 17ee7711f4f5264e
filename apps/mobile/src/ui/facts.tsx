import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text, TextOrNode } from './text';
import { useHasLargeText, useTheme } from './theme';
import { space, target } from './tokens';

interface Props {
  /** A fact with no value is left out. */
  items: readonly { label: string; value: ReactNode }[];
}

export function Facts({ items }: Props): ReactNode {
  const { colors } = useTheme();
  const stacked = useHasLargeText();
  return (
    <View>
      {items
        .filter(({ value }) => Boolean(value) || value === 0)
        .map(({ label, value }) => (
          <Row
            key={label}
            gap="lg"
            style={[styles.fact, stacked && styles.stacked, { borderColor: colors.rule }]}
          >
            <Text color="muted" style={!stacked && styles.label}>
              {label}
            </Text>
            <View style={[styles.value, !stacked && styles.beside]}>
              <TextOrNode variant="strong" style={styles.words}>
                {value}
              </TextOrNode>
            </View>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { minHeight: target.regular, paddingVertical: space.sm, borderBottomWidth: 1 },
  label: { width: '38%', maxWidth: 220 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  value: { flexDirection: 'row' },
  beside: { flex: 1 },
  // Or a browser lets a long e-mail address run off the screen.
  words: { minWidth: 0 },
});

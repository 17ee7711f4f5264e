import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text, TextOrNode } from './text';
import { useTheme } from './theme';
import { space, target } from './tokens';

interface Props {
  /** A fact with no value is left out. */
  items: readonly { label: string; value: ReactNode }[];
}

export function Facts({ items }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      {items
        .filter(({ value }) => Boolean(value) || value === 0)
        .map(({ label, value }) => (
          <Row key={label} gap="lg" style={[styles.fact, { borderColor: colors.rule }]}>
            <Text color="muted" style={styles.label}>
              {label}
            </Text>
            <View style={styles.value}>
              <TextOrNode variant="strong">{value}</TextOrNode>
            </View>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { minHeight: target.regular, paddingVertical: space.sm, borderBottomWidth: 1 },
  label: { width: '38%', maxWidth: 220 },
  value: { flex: 1, flexDirection: 'row' },
});

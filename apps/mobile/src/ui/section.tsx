import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Row, Stack } from './layout';
import { Text, TextOrNode } from './text';
import { useHasLargeText, useTheme } from './theme';
import { space, target, type Space } from './tokens';

interface Props {
  title: string;
  /** A count or a total, at the right of the heading. */
  aside?: ReactNode;
  hint?: string;
  action?: Action;
  /** Between its children. None by default, since list rows bring their own hairlines. */
  gap?: Space;
  children?: ReactNode;
}

/** A heading over an ink rule, like a lobby directory. */
export function Section({ title, aside, hint, action, gap = 'none', children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack gap={gap}>
      <View>
        <Row wrap={useHasLargeText()} style={[styles.heading, { borderColor: colors.ink }]}>
          <Text level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <TextOrNode variant="strong" color="muted" tabular>
            {aside}
          </TextOrNode>
          {action && <Button variant="quiet" {...action} style={styles.action} />}
        </Row>
        <TextOrNode color="muted" style={[styles.hint, gap === 'none' && styles.aboveRows]}>
          {hint}
        </TextOrNode>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: target.regular + 2, rowGap: 0, borderBottomWidth: 2 },
  title: { flexGrow: 1 },
  action: { marginRight: -space.sm, maxWidth: '55%' },
  hint: { paddingTop: space.md },
  aboveRows: { paddingBottom: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './layout';
import { Text, TextOrNode } from './text';
import { useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  tone?: Tone;
  /** One quiet line, for a section among others. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'neutral',
  compact,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { strong, soft } = tones[tone];
  if (compact) {
    return (
      <Row wrap gap="md" style={styles.line}>
        <Icon name={icon} color={strong} size={24} />
        <View style={styles.lineWords}>
          <Text variant="strong" color="muted">
            {title}
          </Text>
          <TextOrNode variant="caption" color="muted">
            {message}
          </TextOrNode>
        </View>
        {action && <Button {...action} />}
      </Row>
    );
  }
  return (
    <Stack gap="lg" align="center" style={styles.page}>
      <View style={[styles.sign, { backgroundColor: colors[soft] }]}>
        <Icon name={icon} size={40} color={strong} />
      </View>
      <Stack gap="xs" style={styles.pageWords}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <TextOrNode color="muted" align="center">
          {message}
        </TextOrNode>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.lg },
  lineWords: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  page: { paddingVertical: space.xxxl, paddingHorizontal: space.lg },
  pageWords: { width: '100%', maxWidth: 400 },
  sign: { padding: space.lg, borderRadius: radius },
});

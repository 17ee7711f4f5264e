import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './layout';
import { toneIcons } from './status';
import { Text, TextOrNode } from './text';
import { useIsDesk, useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props {
  title: string;
  message?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Runs from edge to edge, as in the screen's banner slot. */
  flush?: boolean;
}

/** News about the screen, which a screen reader announces. */
export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = toneIcons[tone],
  action,
  flush,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const { strong, soft } = tones[tone];
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[
        styles.banner,
        { backgroundColor: colors[soft] },
        flush && { borderRadius: 0, paddingHorizontal: isDesk ? space.xxl : space.lg },
      ]}
    >
      <Row gap="md" align="flex-start" style={styles.words}>
        <Icon name={icon} color={strong} size={22} />
        <Stack grow gap="xs">
          <Text variant="strong" color={tone === 'neutral' ? 'ink' : strong}>
            {title}
          </Text>
          <TextOrNode>{message}</TextOrNode>
        </Stack>
      </Row>
      {action && <Button {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius, paddingHorizontal: space.lg, paddingVertical: space.md },
  // The words take the spare width beside the button; on a line of its own, the button takes it.
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 220 },
  action: { flexGrow: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './layout';
import { toneIcons } from './status';
import { Text, TextOrNode } from './text';
import { useIsDesk, useTheme } from './theme';
import { boxedTextScale, radius, space, target, tones, type Tone } from './tokens';
import { Touchable } from './touchable';

interface Props {
  title: string;
  message?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Runs from edge to edge, as in the screen's banner slot. */
  flush?: boolean;
  /** For a screen with no room to spare: the banner is itself the action's button. */
  compact?: boolean;
}

/** News about the screen, which a screen reader announces. */
export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = toneIcons[tone],
  action,
  flush,
  compact,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  const { strong, soft } = tones[tone];
  const limit = compact && { maxFontSizeMultiplier: boxedTextScale };
  const frame = [
    styles.banner,
    compact && styles.compact,
    flush && { borderRadius: 0, paddingHorizontal: isDesk ? space.xxl : space.lg },
  ];
  const words = (
    <Row gap="md" align={compact ? 'center' : 'flex-start'} style={styles.words}>
      <Icon name={icon} color={strong} size={22} />
      <Stack grow gap={compact ? 'none' : 'xs'}>
        <Text variant="strong" color={tone === 'neutral' ? 'ink' : strong} {...limit}>
          {title}
        </Text>
        <TextOrNode variant={compact ? 'caption' : 'body'} {...limit}>
          {message}
        </TextOrNode>
      </Stack>
    </Row>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
    >
      {compact && action ? (
        <Touchable
          fill={soft}
          accessibilityHint={action.label}
          onPress={action.onPress}
          style={[frame, styles.button]}
        >
          {words}
          <Icon name="chevron-right" color={strong} />
        </Touchable>
      ) : (
        <Row wrap={!compact} style={[frame, { backgroundColor: colors[soft] }]}>
          {words}
          {action && <Button {...action} style={styles.action} />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius, paddingHorizontal: space.lg, paddingVertical: space.md },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: target.regular,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  button: { minHeight: target.large },
  // The words take the spare width beside the button; on a line of its own, the button takes it.
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 220 },
  action: { flexGrow: 1 },
});

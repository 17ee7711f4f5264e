import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, tones, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** On a tinted ground, for the state that must be seen first. */
  filled?: boolean;
}

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  good: 'circle-check',
  wait: 'circle-alert',
  danger: 'triangle-alert',
};

/** A state: a pictogram, a word and a colour. */
export function Status({
  label,
  tone = 'neutral',
  icon = toneIcons[tone],
  filled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { strong, soft } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.status, filled && [styles.filled, { backgroundColor: colors[soft] }]]}>
        <Icon name={icon} size={16} color={strong} />
        <Text variant="label" color={strong}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  filled: { borderRadius: radius, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { space, tones, type Tone } from './tokens';

interface Props {
  /** For screen readers; show the figure beside the bar. */
  label: string;
  value: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, total, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const share = total > 0 ? Math.min(value / total, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={{ height: space.sm, width: '100%', backgroundColor: colors.rule }}
    >
      <View
        style={{ flex: 1, width: `${share * 100}%`, backgroundColor: colors[tones[tone].strong] }}
      />
    </View>
  );
}

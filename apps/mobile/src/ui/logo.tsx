import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palettes } from './tokens';

/** The mark: a door that answers a tap, on a blue sign in either theme. */
export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { accent, onAccent } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={5} fill={accent} />
        <Path d="M9 10h16v28H9z" fill={onAccent} />
        <Circle cx={20.5} cy={24} r={2} fill={accent} />
        <Path
          d="M29 18a9 9 0 0 1 0 12m5-17a16 16 0 0 1 0 22"
          fill="none"
          stroke={onAccent}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}

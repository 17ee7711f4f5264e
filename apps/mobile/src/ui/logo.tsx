import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from './tokens';

/** The mark: an R whose leg is a wayfinding arrow, on a blue sign in either theme. */
export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { accent, onAccent } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={5} fill={accent} />
        <Path
          d="M13 39V11h10a7 7 0 0 1 0 14H13m10 0l12 12m0-11v11H24"
          fill="none"
          stroke={onAccent}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}

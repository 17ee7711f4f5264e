import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palettes } from './tokens';

/** The mark: an arrow making its round of a sticker, on a blue sign in either theme. */
export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { accent, onAccent } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={5} fill={accent} />
        <Path
          d="M36 23v14H12V14h15"
          fill="none"
          stroke={onAccent}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
        <Path d="M26 7l10 7-10 7z" fill={onAccent} />
        <Circle cx={24} cy={27} r={3.5} fill={onAccent} />
      </Svg>
    </View>
  );
}

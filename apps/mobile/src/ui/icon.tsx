import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A pictogram. Screen readers skip it, so a word always goes with it. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }: Props): ReactNode {
  const { colors } = useTheme();
  const Pictogram = icons[name];
  return (
    <View aria-hidden>
      <Pictogram size={size} color={colors[color]} strokeWidth={size <= 16 ? 2.5 : 2} />
    </View>
  );
});

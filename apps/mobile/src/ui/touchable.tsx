import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { followArrowKey } from './arrow-keys';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Its colour at rest. Without one it is clear, and is tinted under a finger or a pointer. */
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** What every control is made of: it shows hover, press, keyboard focus and being disabled. */
export function Touchable({ fill, style, role = 'button', onPress, ...rest }: Props): ReactNode {
  const { colors } = useTheme();

  const onKeyDown = (event: KeyboardEvent<HTMLElement>): void => {
    if (event.target !== event.currentTarget || rest.disabled) return;
    if (event.key !== ' ') return followArrowKey(event);
    // react-native-web lets the space bar press buttons only.
    event.preventDefault();
    onPress?.();
  };
  const webProps: object = Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...webProps}
      {...rest}
      style={({ pressed, hovered }) => [
        { outlineColor: colors.accent, outlineOffset: fill ? 2 : -2 },
        fill && { backgroundColor: colors[fill] },
        hovered && (fill ? { opacity: 0.92 } : { backgroundColor: `${colors.outline}1A` }),
        pressed && (fill ? { opacity: 0.75 } : { backgroundColor: `${colors.outline}40` }),
        rest.disabled && { opacity: 0.45 },
        style,
      ]}
    />
  );
}

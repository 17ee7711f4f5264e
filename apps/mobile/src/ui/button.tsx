import type { ReactNode, Ref } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { useTheme } from './theme';
import { largeTextScale, radius, space, target, type ColorName } from './tokens';
import { Touchable } from './touchable';

/** Something that a person can do. Screens, menus, banners and empty states each draw it their way. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** It destroys something, or concerns someone's safety. */
  danger?: boolean;
}

interface Props extends Action {
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  large?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

function paint(variant: Props['variant'], danger = false): { fill?: ColorName; ink: ColorName } {
  if (variant === 'danger' || (variant === 'primary' && danger))
    return { fill: 'danger', ink: 'onDanger' };
  if (variant === 'primary') return { fill: 'accent', ink: 'onAccent' };
  if (danger) return { ink: 'danger' };
  return { ink: variant === 'quiet' ? 'accent' : 'ink' };
}

export function Button({
  label,
  onPress,
  icon,
  loading,
  disabled,
  danger,
  variant = 'secondary',
  large,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = paint(variant, danger);
  return (
    <Touchable
      {...rest}
      aria-busy={loading}
      fill={fill}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        variant === 'quiet' && styles.quiet,
        variant === 'secondary' && {
          borderWidth: 1,
          borderColor: danger ? colors.danger : colors.outline,
        },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={large ? 24 : 20} />
      )}
      <Text
        variant={large ? 'lead' : 'strong'}
        weight={large && fill ? 'heavy' : undefined}
        color={ink}
        align="center"
        {...(large && { maxFontSizeMultiplier: largeTextScale })}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: target.regular,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius,
  },
  large: { minHeight: target.large },
  quiet: { paddingHorizontal: space.sm },
});

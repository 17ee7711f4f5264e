import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { useTheme } from './theme';
import { radius, target, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface Props extends Action {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
  large?: boolean;
  ref?: Ref<View>;
}

/** A button whose label is heard and not seen. */
export function IconButton({
  icon,
  label,
  loading,
  disabled,
  danger,
  color = danger ? 'danger' : 'ink',
  large,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const side = large ? target.large : target.regular;
  return (
    <Touchable
      {...rest}
      aria-label={label}
      disabled={disabled || loading}
      style={{
        width: side,
        height: side,
        borderRadius: radius,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={large ? 26 : 22} />
      )}
    </Touchable>
  );
}

import { Children, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from './theme';
import { fonts, typeScale, type ColorName, type TextVariant } from './tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for columns and clocks. */
  tabular?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

/** Overpass's capitals sit a tenth of an em above the middle of their line. */
const BASELINE_DROP = 0.1;

/** Overpass’s middle dot is set with no width, so it would cling to the next word. */
function widenDots(child: ReactNode): ReactNode {
  return typeof child === 'string' ? child.replaceAll('·', '·\u00a0') : child;
}

/** Memoised, as `Icon` is: the two are most of any screen, and few of them change when it does. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  weight,
  align,
  tabular,
  level,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].size >= typeScale.title.size ? 1.3 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        variants[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {typeof children === 'string' ? widenDots(children) : Children.map(children, widenDots)}
    </NativeText>
  );
});

/** Sets a string or a number as text, and leaves an element as it is. */
export function TextOrNode({ children, ...rest }: Props): ReactNode {
  const isText = typeof children === 'string' || typeof children === 'number';
  return isText ? children !== '' && <Text {...rest}>{children}</Text> : children;
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, { size, line, weight }]): [string, TextStyle] => [
      name,
      {
        fontFamily: fonts[weight],
        fontSize: size,
        lineHeight: line,
        flexShrink: 1,
        // Otherwise an Arabic or Hebrew name would stand apart, at the right of its row.
        textAlign: 'left',
        transform: [{ translateY: Math.round(size * BASELINE_DROP) }],
      },
    ]),
  ),
);

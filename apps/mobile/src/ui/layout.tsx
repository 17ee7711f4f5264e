import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type FlexStyle, type ViewProps } from 'react-native';
import { useIsShort, useTheme } from './theme';
import { radius, space, tones, type Space, type Tone } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

interface ColumnsProps {
  /** A column that would be narrower than this goes to the next line. It grows with the text. */
  min?: number;
  gap?: Space;
  /** Each column's share of the spare width; equal by default. */
  weights?: readonly number[];
  children: ReactNode;
}

/** Side by side where they fit, one under the other where they don't. */
export function Columns({ min = 320, gap = 'xl', weights, children }: ColumnsProps): ReactNode {
  const flexBasis = min * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child, index) =>
        child ? (
          <View style={{ flexGrow: weights?.[index] ?? 1, flexShrink: 1, flexBasis }}>{child}</View>
        ) : null,
      )}
    </Row>
  );
}

/** A filled area, kept for the one thing that a screen is about. */
export function Band({
  tone = 'neutral',
  style,
  ...rest
}: StackProps & { tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[tone].soft];
  const padding = useIsShort() ? space.md : space.lg;
  return <Stack {...rest} style={[{ backgroundColor, borderRadius: radius, padding }, style]} />;
}

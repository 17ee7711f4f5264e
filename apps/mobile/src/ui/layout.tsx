import { Children, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme } from './theme';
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
  /** A column that would be narrower than this goes to the next line. */
  min?: number;
  gap?: Space;
  /** Each column's share of the spare width; equal by default. */
  weights?: readonly number[];
  children: ReactNode;
}

/** Side by side where they fit, one under the other where they don't. */
export function Columns({ min = 320, gap = 'xl', weights, children }: ColumnsProps): ReactNode {
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child, index) =>
        child ? (
          <View style={{ flexGrow: weights?.[index] ?? 1, flexShrink: 1, flexBasis: min }}>
            {child}
          </View>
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
  return (
    <Stack
      {...rest}
      style={[{ backgroundColor, borderRadius: radius, padding: space.lg }, style]}
    />
  );
}

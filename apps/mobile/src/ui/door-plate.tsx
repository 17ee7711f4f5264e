import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, type TextVariant } from './tokens';

type Size = 'small' | 'medium' | 'large';

interface Props {
  number: string;
  size?: Size;
  /** Blue, for the room that the person is in or goes to next. */
  current?: boolean;
}

/** Long numbers step down in size before they wrap. */
function lettering(size: Size, length: number): TextVariant {
  if (size === 'small') return length <= 6 ? 'body' : 'caption';
  if (size === 'medium') return length <= 6 ? 'title' : 'lead';
  if (length <= 6) return 'plate';
  return length <= 10 ? 'figure' : 'title';
}

/** A room number, on its plate. */
export function DoorPlate({ number, size = 'small', current }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View
        style={[
          styles.plate,
          styles[size],
          { backgroundColor: current ? colors.accent : colors.sign },
        ]}
      >
        <Text
          variant={lettering(size, number.length)}
          weight="heavy"
          color={current ? 'onAccent' : 'onSign'}
          align="center"
          numberOfLines={2}
        >
          {number}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the plate from stretching across a column, without changing how it aligns in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  plate: { borderRadius: radius, justifyContent: 'center', flexShrink: 1 },
  // Holds “A-208” without growing, so that the titles beside a column of plates line up.
  small: { minWidth: 60, maxWidth: 120, minHeight: 32, paddingHorizontal: 5 },
  medium: { minWidth: 88, maxWidth: 168, minHeight: 56, paddingHorizontal: space.md },
  large: { minWidth: 176, minHeight: 104, paddingHorizontal: space.xl },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { boxedTextScale, radius, tones, type Tone } from './tokens';

const MOST_SHOWN = 99;

/** How many things wait. It draws nothing for none. */
export function Count({ value, tone = 'accent' }: { value: number; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  if (value <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].strong] }]}>
      <Text
        variant="label"
        weight="heavy"
        color="ground"
        align="center"
        tabular
        maxFontSizeMultiplier={boxedTextScale}
      >
        {value > MOST_SHOWN ? `${MOST_SHOWN}+` : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius },
});

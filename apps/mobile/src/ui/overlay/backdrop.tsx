import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

/** Closes a layer on a press outside it. The keyboard and screen readers have their own ways out. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  // In a browser a Pressable can always take focus, and the modal would hand it the focus first.
  return Platform.OS === 'web' ? (
    <View {...{ onClick: onPress }} style={StyleSheet.absoluteFill} />
  ) : (
    <Pressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
  );
}

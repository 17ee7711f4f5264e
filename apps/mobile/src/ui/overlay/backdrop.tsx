import type { MouseEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

/** Closes a layer on a press outside it. The keyboard and screen readers have their own ways out. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  // React would pass the click on, out of the modal, to the row that opened it.
  const onClick = (event: MouseEvent): void => {
    event.stopPropagation();
    onPress();
  };
  // In a browser a Pressable can always take focus, and the modal would hand it the focus first.
  return Platform.OS === 'web' ? (
    <View {...{ onClick }} style={StyleSheet.absoluteFill} />
  ) : (
    <Pressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
  );
}

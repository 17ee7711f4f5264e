import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's Back go one step back within the screen, where it would leave the screen. */
export function useSystemBack(stepBack: (() => unknown) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!stepBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => subscription.remove();
    }, [stepBack]),
  );
}

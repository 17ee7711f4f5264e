import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalLayerProps } from './types';

/**
 * Not a Modal, which on iOS is a presented view controller: one can't open beside another, or in
 * place of one that is closing, and dismissing one that has another over it dismisses only that.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  // The keyboard has a window above this one, and would hide the buttons of an alarm.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

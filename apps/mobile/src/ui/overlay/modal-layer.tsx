import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { ScreenHidden } from '../screen-slots';
import type { ModalLayerProps } from './types';

/** Over all that is already open. It traps the keyboard's focus, and closes on Escape and Back. */
export function ModalLayer({ label, covered, onClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Android gives each modal a window of its own; a browser has to be told.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={() => onClose?.()}
    >
      {/* It stays in view when the screen that opened it is covered. */}
      <ScreenHidden value={false}>{children}</ScreenHidden>
    </Modal>
  );
}

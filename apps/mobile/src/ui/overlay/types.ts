import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  /** Another layer lies over it. */
  covered?: boolean;
  onClose?: () => void;
  children: ReactNode;
}

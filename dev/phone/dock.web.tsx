import { useLayoutEffect, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { DockProps } from './dock';

/**
 * Shrinks the page's body and sets the panel outside it. A transform makes the body the frame of
 * all that is fixed, so the app's dialogs leave the panel in reach: a tag can be tapped into a form.
 */
export function Dock({ panel, beside, size, children }: DockProps): ReactNode {
  useLayoutEffect(() => {
    Object.assign(document.body.style, {
      transform: 'translate(0)',
      marginLeft: beside ? `${size}px` : '0',
      height: beside ? '100%' : `calc(100% - ${size}px)`,
    });
  }, [beside, size]);

  const place: CSSProperties = beside
    ? { top: 0, bottom: 0, right: '100%', width: size }
    : { left: 0, right: 0, top: '100%', height: size };
  return (
    <>
      {children}
      {createPortal(
        <div style={{ position: 'fixed', display: 'flex', ...place }}>{panel}</div>,
        document.body,
      )}
    </>
  );
}

import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** In a browser, moves the focus round a menu, a set of choices or the tabs. */
export function followArrowKey(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const step = STEPS[key];
  const group = control.closest('[role=menu], [role=radiogroup], [role=tablist]');
  if (!step || !group) return;
  event.preventDefault();
  const peers = [
    ...group.querySelectorAll<HTMLElement>(`[role=${control.role}]:not([aria-disabled=true])`),
  ];
  peers.at((peers.indexOf(control) + step) % peers.length)?.focus();
}

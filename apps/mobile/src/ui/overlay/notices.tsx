import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names what will happen: "Delete room", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface ToastOptions {
  undo?: () => unknown;
  /** It reports a failure. */
  danger?: boolean;
}

export interface ToastMessage extends ToastOptions {
  text: string;
}

interface Notices {
  question?: Question & { answer: (confirmed: boolean) => void };
  toast?: ToastMessage;
  /** The open sheets. The last is on top, and shows the notices. */
  layers: readonly string[];
  /** Set while the screen in front has unsaved changes. */
  askThenOpen?: (path: string) => void;
}

const NoticesContext = createContext<StoreApi<Notices> | null>(null);

export function NoticesProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<Notices>(() => ({ layers: [] })));
  return <NoticesContext value={store}>{children}</NoticesContext>;
}

export function useNotices(): StoreApi<Notices> {
  const store = useContext(NoticesContext);
  if (!store) throw new Error('Toasts and confirmations need a ThemeProvider above them.');
  return store;
}

export function useHasOpenSheet(): boolean {
  return useStore(useNotices(), ({ layers }) => layers.length > 0);
}

/** Asks before something that is hard to take back, and resolves to the answer. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const store = useNotices();
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        store.getState().question?.answer(false);
        const answer = (confirmed: boolean): void => {
          store.setState({ question: undefined });
          resolve(confirmed);
        };
        store.setState({ question: { ...question, answer } });
      }),
    [store],
  );
}

/** Says briefly what has just happened. */
export function useToast(): (text: string, options?: ToastOptions) => void {
  const store = useNotices();
  return useCallback((text, options) => store.setState({ toast: { ...options, text } }), [store]);
}

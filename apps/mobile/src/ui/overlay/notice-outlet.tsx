import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from './confirm-dialog';
import { useNotices } from './notices';
import { Toast } from './toast';

/** Counts a sheet among the open ones, and tells whether anything lies over it. */
export function useLayer(): { layer: string; covered: boolean } {
  const layer = useId();
  const store = useNotices();
  useEffect(() => {
    store.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      store.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
  }, [store, layer]);
  const covered = useStore(
    store,
    ({ layers, question }) => question !== undefined || layers.slice(0, -1).includes(layer),
  );
  return { layer, covered };
}

/**
 * Shows the toast while its layer is on top; the page has no layer. One outlet at the root would
 * not do: a modal covers it, and iOS presents a second modal only from the first.
 */
export function ToastOutlet({ layer }: { layer?: string }): ReactNode {
  const { layers, toast } = useStore(useNotices());
  return (
    layers.at(-1) === layer && toast && <Toast toast={toast} overSheet={layer !== undefined} />
  );
}

/** The same for the question. The page's goes inside `ScreenSlots`, so that the dialog has them. */
export function QuestionOutlet({ layer }: { layer?: string }): ReactNode {
  const { layers, question } = useStore(useNotices());
  if (layers.at(-1) !== layer || !question) return null;
  return <ConfirmDialog question={question} onAnswer={question.answer} />;
}

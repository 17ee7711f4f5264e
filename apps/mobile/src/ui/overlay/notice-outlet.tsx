import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from './confirm-dialog';
import { useNotices } from './notices';
import { Toast } from './toast';

/**
 * Shows the toast and the question over its children while it is the topmost layer. One outlet at
 * the root would not do: a modal covers it, and iOS presents a second modal only from the first.
 */
export function NoticeOutlet({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const store = useNotices();
  const { outlets, question, toast } = useStore(store);
  const onTop = outlets.at(-1) === id;
  return (
    <>
      <Registration id={id} />
      {children}
      {onTop && toast && (
        <Toast
          key={toast.id}
          toast={toast}
          onDismiss={() => store.setState({ toast: undefined })}
        />
      )}
      {onTop && question && <ConfirmDialog question={question} onAnswer={question.answer} />}
    </>
  );
}

/** Comes before the children, so that an outlet registers before any that mounts inside it. */
function Registration({ id }: { id: string }): ReactNode {
  const store = useNotices();
  useEffect(() => {
    store.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () =>
      store.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [store, id]);
  return null;
}

import type { ReactNode } from 'react';
import { Count } from '../ui';
import type { Entry } from './entries';

const useNoCount = (): number => 0;

/** Calls the entry's own hook, so it belongs under a key that is that entry's name. */
export function EntryCount({ entry }: { entry: Entry }): ReactNode {
  const { useCount = useNoCount, countTone } = entry;
  return <Count value={useCount()} tone={countTone} />;
}

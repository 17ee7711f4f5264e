import { normaliseTagUid } from '@ronde/rules';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { NfcStatus } from '../ports/nfc';
import { useServices } from './contexts';

interface Options {
  /** Gets a normalised UID, or null for a tag that could not be read. */
  onTag: (tagUid: string | null) => unknown;
  /** What an iPhone's sheet says. */
  prompt: string;
  enabled?: boolean;
}

export interface TagReader {
  status: NfcStatus | 'checking';
  /** False once an iPhone's sheet has closed: offer a button that calls `listen`. */
  listening: boolean;
  listen: () => void;
  openSettings?: () => void;
}

/** Reads tags while the screen is in view. */
export function useTagReader({ onTag, prompt, enabled = true }: Options): TagReader {
  const { nfc } = useServices();
  const [status, setStatus] = useState<TagReader['status']>('checking');
  const [ended, setEnded] = useState(false);
  const wanted = useIsFocused() && enabled && status === 'ready';
  const listening = wanted && !ended;
  if (ended && !wanted) setEnded(false);

  const handleTag = useEffectEvent((uid: string | null) => void onTag(normaliseTagUid(uid ?? '')));
  const currentPrompt = useEffectEvent(() => prompt);

  useEffect(() => nfc.watchStatus(setStatus), [nfc]);
  useEffect(() => {
    if (!listening) return;
    const session = new AbortController();
    void nfc
      .listen({ prompt: currentPrompt(), onTag: (uid) => handleTag(uid), signal: session.signal })
      .then(() => session.signal.aborted || setEnded(true));
    return () => session.abort();
  }, [nfc, listening]);

  return { status, listening, listen: () => setEnded(false), openSettings: nfc.openSettings };
}

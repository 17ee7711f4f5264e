import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The text as it stood at the last pause, for a search that asks the server. */
export function useAfterTyping(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

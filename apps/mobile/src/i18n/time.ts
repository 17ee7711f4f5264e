import { localDate, MINUTE, SECOND, type Zone } from '@ronde/rules';
import { createContext, useContext, useEffect, useState } from 'react';

export interface Time {
  /** The organisation's, never the device's. */
  zone: Zone;
  now: () => number;
}

/** Before anyone has signed in there is no organisation, and UTC stands in. */
export const TimeContext = createContext<Time>({ zone: [], now: () => Date.now() });

/** The present instant, which moves on at each interval. */
export function useNow(intervalMs = 15 * SECOND): number {
  const { now } = useContext(TimeContext);
  const [at, setAt] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setAt(now()), intervalMs);
    return () => clearInterval(timer);
  }, [now, intervalMs]);
  return at;
}

/** The organisation's calendar date, as `YYYY-MM-DD`. */
export function useToday(): string {
  return localDate(useContext(TimeContext).zone, useNow(MINUTE));
}

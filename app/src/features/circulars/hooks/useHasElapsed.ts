import { useEffect, useState } from 'react';

// `setTimeout` overflows above 2^31 ms, so a distant timestamp is rechecked at this interval.
const MAX_DELAY_MS = 60 * 60 * 1000;

/** Whether `timestampMs` is in the past. Re-renders when it is reached. */
export function useHasElapsed(timestampMs: number): boolean {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (timestampMs <= now) return;
    const delayMs = Math.min(timestampMs - Date.now(), MAX_DELAY_MS);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [timestampMs, now]);
  return timestampMs <= now;
}

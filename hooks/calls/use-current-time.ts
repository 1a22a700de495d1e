import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Epoch milliseconds, updated every minute and when the app returns to the foreground. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}

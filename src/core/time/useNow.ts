import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/core/network/connectivity';

const POLL_INTERVAL_MS = 5_000;

export function getStartOfMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromForeground();
  };
}

/** The start of the current minute in epoch milliseconds. Re-renders when the minute changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getStartOfMinute);
}

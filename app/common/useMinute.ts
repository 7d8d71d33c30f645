import {useSyncExternalStore} from 'react';

const MINUTE_MS = 60_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, 5000);
  return () => clearInterval(timer);
}

/** The start of the current minute, so that "next cleaning" moves on while a report stays open. */
export const useMinute = (): number =>
  useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );

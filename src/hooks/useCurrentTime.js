import {useEffect, useReducer} from 'react';

/** Returns epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [, incrementTick] = useReducer(tickCount => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementTick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
}

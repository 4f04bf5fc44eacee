import {useEffect, useRef} from 'react';

const DOUBLE_PRESS_INTERVAL_MS = 280;

/** Returns a press handler. `onSinglePress` runs once no second press can follow. */
export function useDoublePress({onSinglePress, onDoublePress}) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return function handlePress(...pressArguments) {
    const isRepeatPress = timerRef.current !== null;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      timerRef.current = null;
      if (!isRepeatPress) {
        onSinglePress(...pressArguments);
      }
    }, DOUBLE_PRESS_INTERVAL_MS);
    if (isRepeatPress) {
      onDoublePress();
    }
  };
}

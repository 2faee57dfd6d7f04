import {useRef, useState} from 'react';

/** Ignores presses for as long as the promise of the last one is unsettled. */
export function useSinglePress(action: () => unknown) {
  const [isRunning, setRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function press() {
    if (running.current) {
      return;
    }
    const outcome = action();
    if (outcome instanceof Promise) {
      running.current = true;
      setRunning(true);
      try {
        await outcome;
      } finally {
        running.current = false;
        setRunning(false);
      }
    }
  }

  return {press, isRunning};
}

import {useEffect, useEffectEvent} from 'react';
import {scanListener, type ScanTaker} from './scanListener';

function isField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches(':read-write');
}

export function useScanner(take: ScanTaker): void {
  const takeLatest = useEffectEvent(take);
  useEffect(() => {
    const listen = scanListener((strokes, inField) =>
      takeLatest(strokes, inField),
    );
    const listener = (event: KeyboardEvent) =>
      listen(event, isField(event.target));
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

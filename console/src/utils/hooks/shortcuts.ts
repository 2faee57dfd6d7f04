import {useEffect, useEffectEvent} from 'react';

/** Actions by `KeyboardEvent.key`. An open dialog or menu keeps the keys to itself. */
export function useShortcuts(actions: Record<string, () => void>): void {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const isCombined = event.altKey || event.ctrlKey || event.metaKey;
    if (action && !isCombined && !document.querySelector('[role$=dialog]')) {
      event.preventDefault();
      action();
    }
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => press(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

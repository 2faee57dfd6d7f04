import {useEffect, useState} from 'react';

/** The page covers the window in any case. The browser's own bars go too where it allows that. */
export function useFullScreen() {
  const [isFull, setFull] = useState(false);
  useEffect(() => {
    if (!isFull || !document.fullscreenEnabled) {
      return undefined;
    }
    const follow = () => setFull(document.fullscreenElement !== null);
    document.addEventListener('fullscreenchange', follow);
    document.documentElement.requestFullscreen().catch(() => undefined);
    return () => {
      document.removeEventListener('fullscreenchange', follow);
      if (document.fullscreenElement) {
        void document.exitFullscreen();
      }
    };
  }, [isFull]);
  return [isFull, setFull] as const;
}

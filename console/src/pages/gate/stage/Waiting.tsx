import {CloudCross, Mouse, ScanBarcode} from 'iconsax-reactjs';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Signal} from './Signal';

const STATES = {
  ready: {look: 'calm', glyph: ScanBarcode},
  unfocused: {look: 'trouble', glyph: Mouse},
  serverDown: {look: 'trouble', glyph: CloudCross},
} as const;

function onFocusChange(notify: () => void) {
  window.addEventListener('focus', notify);
  window.addEventListener('blur', notify);
  return () => {
    window.removeEventListener('focus', notify);
    window.removeEventListener('blur', notify);
  };
}

/** Between two people: ready, or why the next scan would not work. */
export function Waiting({
  isServerUp,
  hasCamera,
}: {
  isServerUp: boolean;
  hasCamera: boolean;
}) {
  const {t} = useTranslation();
  const hasFocus = useSyncExternalStore(onFocusChange, () =>
    document.hasFocus(),
  );
  if (isServerUp && hasCamera) {
    return null;
  }
  const listening = hasFocus ? 'ready' : 'unfocused';
  const state = isServerUp ? listening : 'serverDown';
  return (
    <Signal
      {...STATES[state]}
      title={t(`gate.${state}.title`)}
      message={t(`gate.${state}.message`)}
    />
  );
}

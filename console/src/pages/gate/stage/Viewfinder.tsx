import {SECOND} from '@douz/domain/rules/time';
import {CameraSlash} from 'iconsax-reactjs';
import QrScanner from 'qr-scanner';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Signal} from './Signal';

/** A card held up is read many times. It is a new scan only after this long out of sight. */
const OUT_OF_SIGHT = 3 * SECOND;

export function Viewfinder({onScan}: {onScan: (text: string) => void}) {
  const {t} = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const [hasFailed, setFailed] = useState(false);
  const scan = useEffectEvent(onScan);

  useEffect(() => {
    let last = {text: '', at: 0};
    function see({data: text}: QrScanner.ScanResult) {
      const at = performance.now();
      // A blurred picture can decode to nothing.
      if (text) {
        if (text !== last.text || at - last.at > OUT_OF_SIGHT) {
          scan(text);
        }
        last = {text, at};
      }
    }
    // Its own element, since a scanner goes on stopping its video after it is destroyed.
    const video = document.createElement('video');
    frame.current?.append(video);
    const scanner = new QrScanner(video, see, {maxScansPerSecond: 8});
    scanner.$canvas.getContext('2d', {willReadFrequently: true});
    scanner.start().catch(() => setFailed(true));
    return () => {
      scanner.destroy();
      video.remove();
    };
  }, []);

  if (hasFailed) {
    return (
      <Signal
        look="trouble"
        glyph={CameraSlash}
        title={t('gate.camera.failed')}
        message={t('gate.camera.failedHint')}
      />
    );
  }
  return (
    <div className="relative flex flex-col items-center justify-center bg-code-ink p-5 [grid-area:1/1]">
      <div
        ref={frame}
        aria-hidden
        className="absolute inset-0 *:size-full *:object-cover"
      />
      <div className="relative aspect-square w-[min(70cqw,40vh)] rounded-3xl border-4 border-lime" />
      <p className="absolute bottom-5 mx-5 rounded-full bg-on-hue px-4 py-2 text-center text-code-paper">
        {t('gate.camera.hint')}
      </p>
    </div>
  );
}

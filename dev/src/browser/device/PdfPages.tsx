import type {PdfViewProps} from '@douz/app/src/device/views';
import {useEffect, useEffectEvent, useRef} from 'react';

export function PdfPages({file, label, onError}: PdfViewProps) {
  const sheets = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    import(/* webpackChunkName: "pdf" */ './draw-pdf')
      .then(({drawPdf}) => drawPdf(file.uri))
      .then(pages => sheets.current?.replaceChildren(...pages))
      .catch(() => fail());
  }, [file.uri]);

  return (
    <div
      ref={sheets}
      className="pdf-pages"
      role="document"
      aria-label={label}
      tabIndex={0}
    />
  );
}

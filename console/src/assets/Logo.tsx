import {logoMark, wordmark} from '@douz/domain/look/logo';

const SIDE = logoMark.size;
const WORD_START = SIDE + 8;

export function Logo({className}: {className: string}) {
  return (
    <svg
      role="img"
      aria-label="Douz"
      viewBox={`0 0 ${WORD_START + wordmark.width} ${SIDE}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      className={className}>
      <rect
        width={SIDE}
        height={SIDE}
        rx={logoMark.tileRadius}
        className="fill-lime"
      />
      <path d={logoMark.arch} className="fill-on-hue" />
      <path
        d={logoMark.arrow}
        strokeWidth={logoMark.arrowWidth}
        className="stroke-lime"
      />
      <path
        d={wordmark.path}
        transform={`translate(${WORD_START} 0)`}
        strokeWidth={wordmark.strokeWidth}
        className="stroke-ink"
      />
    </svg>
  );
}

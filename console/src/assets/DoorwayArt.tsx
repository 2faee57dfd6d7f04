import {logoMark} from '@douz/domain/look/logo';

/** The logo's gate, between a ball on a court and the waves of a pool. */
export function DoorwayArt({className}: {className: string}) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 440 310"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      className={className}>
      <circle cx={384} cy={62} r={32} className="fill-sun" />
      <path
        d="M14 92h52M38 70h44"
        strokeWidth={14}
        className="stroke-sky-tint"
      />
      <rect
        x={0}
        y={160}
        width={100}
        height={120}
        rx={28}
        className="fill-violet"
      />
      <circle cx={50} cy={220} r={28} className="fill-warning" />
      <path
        d="M23 220h54M50 193v54M31 201q16 19 0 38M69 201q-16 19 0 38"
        strokeWidth={2.5}
        className="stroke-on-hue"
      />
      <rect
        x={340}
        y={160}
        width={100}
        height={120}
        rx={28}
        className="fill-sky"
      />
      <path
        d="M363 200q9-10 18 0t18 0 18 0m-54 20q9-10 18 0t18 0 18 0m-54 20q9-10 18 0t18 0 18 0"
        strokeWidth={6}
        className="stroke-code-paper"
      />
      <rect
        x={110}
        y={40}
        width={220}
        height={240}
        rx={44}
        className="fill-lime"
      />
      <g transform="translate(220 164) scale(5.4) translate(-24 -24)">
        <path d={logoMark.arch} className="fill-on-hue" />
        <path
          d={logoMark.arrow}
          strokeWidth={logoMark.arrowWidth}
          className="stroke-lime"
        />
      </g>
      <path d="M12 300h300m26 0h90" strokeWidth={12} className="stroke-quiet" />
    </svg>
  );
}

import {logoMark} from '@douz/domain/look/logo';

// The logo's arch stands on y = 40, centred on x = 24.
const archAt = (x: number, scale: number) =>
  `translate(${x} 280) scale(${scale}) translate(-24 -40)`;

/** Three of the logo's arches on one floor, with a ball and the sun. */
export function DoorwayArt({className}: {className: string}) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 440 320"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      className={className}>
      <circle cx={352} cy={64} r={30} className="fill-sun" />
      <path
        d="M44 76h52M68 54h48"
        strokeWidth={14}
        className="stroke-sky-tint"
      />
      <path
        d={logoMark.arch}
        transform={archAt(64, 4)}
        className="fill-violet"
      />
      <path d={logoMark.arch} transform={archAt(376, 4)} className="fill-sky" />
      <g transform={archAt(220, 7.4)}>
        <path d={logoMark.arch} className="fill-lime" />
        <path d={logoMark.arrow} strokeWidth={2.4} className="stroke-on-hue" />
      </g>
      <path
        d="M351 201q8-9 17 0t17 0 17 0m-51 18q8-9 17 0t17 0 17 0"
        strokeWidth={6}
        className="stroke-code-paper"
      />
      <circle cx={64} cy={208} r={24} className="fill-warning" />
      <path
        d="M40 208h48M64 184v48M47 191q14 17 0 34M81 191q-14 17 0 34"
        strokeWidth={2.5}
        className="stroke-on-hue"
      />
      <path d="M12 298h300m26 0h90" strokeWidth={12} className="stroke-quiet" />
    </svg>
  );
}

import type {Hue} from '@douz/domain/look/colours';
import {colourOf} from '../../theme/colours';

/** Draws a figure that is also written beside it. */
export function ShareBar({percent, hue}: {percent: number; hue: Hue}) {
  return (
    <span
      aria-hidden
      className="block h-2 w-full overflow-hidden rounded-full bg-quiet">
      <span
        className="block h-full rounded-full"
        style={{
          width: `${Math.max(0, percent)}%`,
          backgroundColor: colourOf(hue),
        }}
      />
    </span>
  );
}

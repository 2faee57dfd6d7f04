import {colourOf} from '../../../theme/colours';
import type {Series} from './series';

export function Swatch({label, hue}: Series) {
  return (
    <span className="inline-flex items-center gap-2">
      <span
        className="size-2.5 shrink-0 rounded-full"
        style={{backgroundColor: colourOf(hue)}}
      />
      {label}
    </span>
  );
}

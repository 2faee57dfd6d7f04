import type {Tone} from '@douz/domain/look/tones';
import {toneStyle} from '../../theme/colours';
import {Icon, type Glyph} from './Icon';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconDisc({glyph, tone = 'neutral', size = 44}: Props) {
  return (
    <span
      className="grid shrink-0 place-items-center rounded-full"
      style={{...toneStyle(tone), width: size, height: size}}>
      <Icon glyph={glyph} size={size / 2} />
    </span>
  );
}

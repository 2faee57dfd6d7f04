import type {Tone} from '@douz/domain/look/tones';
import type {PropsWithChildren} from 'react';
import {toneStyle} from '../../theme/colours';
import {Icon, type Glyph} from '../Icon/Icon';

interface Props extends PropsWithChildren {
  tone?: Tone;
  glyph?: Glyph;
}

export function Badge({tone = 'neutral', glyph, children}: Props) {
  return (
    <span
      className="inline-flex w-fit items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-1 align-middle text-small font-semibold"
      style={toneStyle(tone)}>
      {glyph && <Icon glyph={glyph} size={14} />}
      {children}
    </span>
  );
}

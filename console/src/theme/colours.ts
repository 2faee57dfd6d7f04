import type {ColourRole} from '@douz/domain/look/colours';
import {inkOf, tintOf, type Tone} from '@douz/domain/look/tones';
import type {CSSProperties} from 'react';

/** For where a class cannot go, such as a chart's fill. */
export const colourOf = (role: ColourRole) => `var(--${role})`;

export function toneStyle(tone: Tone): CSSProperties {
  return {
    color: colourOf(inkOf(tone)),
    backgroundColor: colourOf(tintOf(tone)),
  };
}

import type {ColourRole, Hue} from './colours';

/** A ground and the ink that is readable on it. */
export type Tone = 'neutral' | Exclude<Hue, 'sun'>;

export function inkOf(tone: Tone): ColourRole {
  return tone === 'neutral' ? 'ink-soft' : `${tone}-ink`;
}

export function tintOf(tone: Tone): ColourRole {
  return tone === 'neutral' ? 'quiet' : `${tone}-tint`;
}

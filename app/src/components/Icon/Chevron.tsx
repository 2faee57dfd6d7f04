import {Icon} from './Icon';
import {Forward} from './marks';

/** Ends a row that opens another screen. */
export function Chevron() {
  return <Icon glyph={Forward} size={18} colour="ink-hint" mirrored />;
}

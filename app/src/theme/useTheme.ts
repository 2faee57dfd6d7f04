import {palettes, type Palette, type Scheme} from '@douz/domain/look/colours';
import {createContext, use} from 'react';

export const SchemeContext = createContext<Scheme>('light');

/** For what a class cannot colour: SVG, icons and other libraries' props. */
export function useTheme(): {scheme: Scheme; palette: Palette} {
  const scheme = use(SchemeContext);
  return {scheme, palette: palettes[scheme]};
}

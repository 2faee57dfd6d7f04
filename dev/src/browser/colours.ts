import {palettes, type Scheme} from '@douz/domain/look/colours';

/** The colour roles as CSS variables, for the dev page's own style sheets. */
export function colourVariables(scheme: Scheme) {
  const variables = Object.entries(palettes[scheme]).map(
    ([role, colour]): [string, string] => [`--${role}`, colour],
  );
  return {...Object.fromEntries(variables), colorScheme: scheme};
}

import {hues, palettes} from '@douz/domain/look/colours';
import {logoMark} from '@douz/domain/look/logo';

const {size, tileRadius: radius, arch, arrow, arrowWidth} = logoMark;

const edge = size - 2 * radius;
const corner = (x: number, y: number) =>
  `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;

/** As a path, since Android's vectors have no rectangle. */
export const TILE = `M${radius} 0h${edge}${corner(1, 1)}v${edge}${corner(-1, 1)}h${-edge}${corner(-1, -1)}v${-edge}${corner(1, -1)}z`;

const arrowIn = (colour: string) =>
  `<path d="${arrow}" fill="none" stroke="${colour}" stroke-width="${arrowWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

function svg(pixels: number, share: number, shapes: string[]): string {
  const side = size / share;
  const origin = (size - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${origin} ${origin} ${side} ${side}">${shapes.join('')}</svg>\n`;
}

export function markSvg(pixels: number): string {
  return svg(pixels, 1, [
    `<path d="${TILE}" fill="${hues.lime}"/>`,
    `<path d="${arch}" fill="${palettes.light['on-hue']}"/>`,
    arrowIn(hues.lime),
  ]);
}

/**
 * The arch with its arrow cut out, for icons whose ground the system draws.
 * `share` is how much of the picture's width the absent tile would take.
 */
export function archSvg(pixels: number, colour: string, share = 1): string {
  return svg(pixels, share, [
    `<mask id="cut"><path d="${TILE}" fill="white"/>${arrowIn('black')}</mask>`,
    `<path d="${arch}" fill="${colour}" mask="url(#cut)"/>`,
  ]);
}

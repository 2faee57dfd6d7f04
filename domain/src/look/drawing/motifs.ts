import type {ColourRole} from '../colours';
import {dot, outlined, patch, pill, placed, tile} from './shapes';

/** A horseshoe arch, 100 wide and 130 high at scale 1, standing on (x, y). */
export function arch(x: number, y: number, scale: number, colour: ColourRole) {
  return placed(
    `translate(${x} ${y}) scale(${scale})`,
    patch(
      'M-47 0v-42h11c-9-8-14-20-14-33 0-26 22-41 47-54a6 6 0 0 1 6 0c25 13 47 28 47 54 0 13-5 25-14 33h11V0z',
      colour,
    ),
  );
}

/** The eight-pointed star of zellige tilework. */
export function star(x: number, y: number, r: number, colour: ColourRole) {
  const square = tile([x - r, y - r, 2 * r, 2 * r], r / 5, colour);
  return [square, ...placed(`rotate(45 ${x} ${y})`, square)];
}

export function wave(x: number, y: number, crests: number, colour: ColourRole) {
  return pill(`M${x} ${y}${'q12-11 24 0t24 0'.repeat(crests)}`, 8, colour);
}

export function football(x: number, y: number) {
  const patches = [0, 72, 144, 216, 288].flatMap(angle =>
    placed(`rotate(${angle})`, pill('M-3 15h6', 5, 'on-hue')),
  );
  return placed(
    `translate(${x} ${y})`,
    dot(0, 0, 19, 'code-paper'),
    dot(0, 0, 6.5, 'on-hue'),
    ...patches,
  );
}

/** A sketch of a QR code, 48 square at scale 1. */
export function codeSketch(x: number, y: number, scale: number) {
  const eye = (left: number, top: number) =>
    outlined(3.5, tile([left, top, 11, 11], 3, 'on-hue'));
  return placed(
    `translate(${x} ${y}) scale(${scale})`,
    tile([0, 0, 48, 48], 10, 'code-paper'),
    eye(9, 9),
    eye(28, 9),
    eye(9, 28),
    pill('M28 28h4v5M39 28v.1M28 39v.1M35 39h4v-4', 3.5, 'on-hue'),
  );
}

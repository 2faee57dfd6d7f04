// Every picture is a list of flat shapes, coloured by role so that it follows the theme.
import type {ColourRole} from '../colours';

export interface Shape {
  path: string;
  colour: ColourRole;
  /** Makes the path a round-ended line. Without it the path is filled. */
  thickness?: number;
  opacity?: number;
  transform?: string;
}

export function patch(path: string, colour: ColourRole): Shape {
  return {path, colour};
}

export function pill(
  path: string,
  thickness: number,
  colour: ColourRole,
): Shape {
  return {path, thickness, colour};
}

export function dot(x: number, y: number, r: number, colour: ColourRole) {
  const half = `a${r} ${r} 0 1 0`;
  return patch(`M${x - r} ${y}${half} ${2 * r} 0${half} ${-2 * r} 0z`, colour);
}

export function tile(
  [x, y, width, height]: [number, number, number, number],
  r: number,
  colour: ColourRole,
): Shape {
  const turn = `a${r} ${r} 0 0 1`;
  const across = width - 2 * r;
  const down = height - 2 * r;
  return patch(
    `M${x + r} ${y}h${across}${turn} ${r} ${r}v${down}${turn} ${-r} ${r}` +
      `h${-across}${turn} ${-r} ${-r}v${-down}${turn} ${r} ${-r}z`,
    colour,
  );
}

export function outlined(thickness: number, shape: Shape): Shape {
  return {...shape, thickness};
}

export function faded(opacity: number, ...shapes: Shape[]): Shape[] {
  return shapes.map(shape => ({...shape, opacity}));
}

export function placed(transform: string, ...shapes: Shape[]): Shape[] {
  return shapes.map(shape => ({
    ...shape,
    transform: `${transform} ${shape.transform ?? ''}`.trim(),
  }));
}

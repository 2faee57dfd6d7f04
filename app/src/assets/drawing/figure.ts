import type {ColourRole} from '@douz/domain/look/colours';
import {dot, pill, type Shape} from './shapes';

type Point = [x: number, y: number];
/** The elbow or knee, then the hand or foot. */
type Limb = [x1: number, y1: number, x2: number, y2: number];

interface Pose {
  head: Point;
  chest: Point;
  hip: Point;
  arms: Limb[];
  legs: Limb[];
}

const limb = (from: Point, joints: Limb, thickness: number) =>
  pill(`M${[...from, ...joints].join(' ')}`, thickness, 'ink');

/** A sleeve or a trouser leg, which stops short of the first joint. */
function cloth(
  [x, y]: Point,
  [jointX, jointY]: Limb,
  thickness: number,
  colour: ColourRole,
) {
  const reach = `${(jointX - x) * 0.55} ${(jointY - y) * 0.55}`;
  return pill(`M${x} ${y}l${reach}`, thickness, colour);
}

/** A person about 170 units tall. */
export function figure(
  {head, chest, hip, arms, legs}: Pose,
  shirt: ColourRole,
  shorts: ColourRole,
): Shape[] {
  const waist = hip.map((value, axis) => (value * 5 + (chest[axis] ?? 0)) / 6);
  return [
    ...legs.map(leg => limb(hip, leg, 16)),
    ...legs.map(leg => cloth(hip, leg, 25, shorts)),
    ...arms.map(arm => limb(chest, arm, 13)),
    ...arms.map(arm => cloth(chest, arm, 20, shirt)),
    pill(`M${[...chest, ...waist].join(' ')}`, 33, shirt),
    dot(...head, 15, 'ink'),
  ];
}

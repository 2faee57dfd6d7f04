import type {ColourRole} from '../colours';
import {dot, patch, pill, placed, type Shape} from './shapes';

type Point = [x: number, y: number];
/** The elbow or knee, then the hand or foot. */
type Limb = [x1: number, y1: number, x2: number, y2: number];

interface Pose {
  head: Point;
  chest: Point;
  hip: Point;
  arms: Limb[];
  legs: Limb[];
  barefoot?: boolean;
  ponytail?: boolean;
}

const limb = (from: Point, joints: Limb, thickness: number) =>
  pill(`M${[...from, ...joints].join(' ')}`, thickness, 'skin');

/** A sleeve or a trouser leg, which stops short of the first joint. */
function cloth(
  [x, y]: Point,
  [jointX, jointY]: Limb,
  thickness: number,
  colour: ColourRole,
) {
  const reach = `${(jointX - x) * 0.7} ${(jointY - y) * 0.7}`;
  return pill(`M${x} ${y}l${reach}`, thickness, colour);
}

/** At right angles to the shin. */
function shoe([kneeX, kneeY, x, y]: Limb) {
  const toe = `${(y - kneeY) * 0.3} ${(kneeX - x) * 0.3}`;
  return pill(`M${x} ${y}l${toe}`, 16, 'ink');
}

export function face(x: number, y: number): Shape[] {
  return placed(
    `translate(${x} ${y})`,
    dot(0, 0, 15, 'skin'),
    patch('M-12 11A16.5 16.5 0 1 1 15-7Q6-2-4-5q2 10-8 16z', 'on-hue'),
  );
}

/** A person about 170 units tall. */
export function figure(
  {head, chest, hip, arms, legs, barefoot, ponytail}: Pose,
  shirt: ColourRole,
  shorts: ColourRole,
): Shape[] {
  const waist = [(hip[0] * 3 + chest[0]) / 4, (hip[1] * 3 + chest[1]) / 4];
  return [
    ...legs.map(leg => limb(hip, leg, 16)),
    ...(barefoot ? [] : legs.map(shoe)),
    pill(`M${[...head, ...chest].join(' ')}`, 11, 'skin'),
    ...legs.map(leg => cloth(hip, leg, 25, shorts)),
    dot(...hip, 16.5, shorts),
    ...arms.map(arm => limb(chest, arm, 13)),
    ...arms.map(arm => cloth(chest, arm, 20, shirt)),
    pill(`M${[...chest, ...waist].join(' ')}`, 33, shirt),
    ...face(...head),
    ...(ponytail
      ? [pill(`M${head.join(' ')}m-12-10q-15-5-17 12`, 10, 'on-hue')]
      : []),
  ];
}

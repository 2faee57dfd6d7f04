import type {ActivityIcon} from '../../contracts/catalogue';
import type {Hue} from '../colours';
import {arch, star} from '../drawing/motifs';
import {dot, faded, patch, pill, type Shape} from '../drawing/shapes';
import {basketball, football, tennis, volleyball} from './ball-games';
import type {Scene} from './scene';
import {
  anySport,
  athletics,
  fitness,
  gymnastics,
  martialArts,
  swimming,
} from './solo-sports';

const SCENES: Record<ActivityIcon, Scene> = {
  swimming,
  fitness,
  football,
  basketball,
  tennis,
  volleyball,
  athletics,
  'martial-arts': martialArts,
  gymnastics,
  other: anySport,
};

export const HEADER_VIEW_BOX = '0 0 320 240';
export const THUMBNAIL_VIEW_BOX = '55 12 210 210';

const WHOLE_CANVAS = 'M0 0h320v240H0z';

export function activityHue(icon: ActivityIcon): Hue {
  return SCENES[icon].hue;
}

/** The athlete and the equipment, in front of an arcade. */
export function headerShapes(icon: ActivityIcon): Shape[] {
  const {hue, scenery, subject} = SCENES[icon];
  return [
    ...faded(0.18, patch(WHOLE_CANVAS, hue)),
    ...faded(0.2, ...arch(22, 208, 0.95, hue), ...arch(298, 208, 0.95, hue)),
    ...faded(0.36, ...arch(160, 208, 1.52, hue)),
    ...faded(0.3, pill('M34 58h40M54 44h32M248 22h28', 10, hue)),
    ...star(256, 52, 5, hue),
    dot(20, 30, 4, hue),
    patch('M0 208h320v32H0z', hue),
    ...faded(0.5, pill('M24 224h56M104 224h112M240 224h56', 4, 'code-paper')),
    ...scenery,
    ...subject,
  ];
}

export function thumbnailShapes(icon: ActivityIcon): Shape[] {
  const {hue, subject} = SCENES[icon];
  return [...faded(0.4, patch(WHOLE_CANVAS, hue)), ...subject];
}

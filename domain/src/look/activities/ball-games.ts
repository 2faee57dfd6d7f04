import {figure} from '../drawing/figure';
import {football as ball} from '../drawing/motifs';
import {dot, faded, outlined, pill, placed, tile} from '../drawing/shapes';
import type {Scene} from './scene';

export const football: Scene = {
  hue: 'success',
  scenery: [
    ...faded(
      0.6,
      pill(
        'M292 126v80m16-80v80M278 146h44m-44 20h44m-44 20h44',
        2,
        'code-paper',
      ),
    ),
    pill('M276 206v-82h50', 7, 'code-paper'),
  ],
  subject: [
    ...figure(
      {
        head: [134, 50],
        chest: [137, 85],
        hip: [146, 132],
        arms: [
          [170, 88, 196, 72],
          [106, 92, 88, 116],
        ],
        legs: [
          [140, 168, 124, 200],
          [182, 152, 214, 172],
        ],
      },
      'danger',
      'on-hue',
    ),
    ...ball(238, 130),
  ],
};

export const basketball: Scene = {
  hue: 'warning',
  scenery: [
    pill('M304 206V92q0-22-20-22', 7, 'ink'),
    pill('m240 84 8 34m11-34v34m19-34-8 34m-25-16h28', 3, 'code-paper'),
    pill('M284 42v52', 9, 'code-paper'),
    pill('M236 82h46', 7, 'danger'),
  ],
  subject: [
    ...figure(
      {
        ponytail: true,
        head: [140, 62],
        chest: [146, 96],
        hip: [138, 140],
        arms: [
          [176, 82, 190, 58],
          [114, 104, 94, 126],
        ],
        legs: [
          [122, 172, 96, 194],
          [178, 144, 168, 180],
        ],
      },
      'violet',
      'on-hue',
    ),
    dot(206, 45, 19, 'warning'),
    pill(
      'M188 45h36M206 27v36M194 32q9 13 0 26M218 32q-9 13 0 26',
      2,
      'on-hue',
    ),
  ],
};

export const tennis: Scene = {
  hue: 'lime',
  scenery: [
    ...faded(
      0.35,
      pill('M284 164v42m14-42v42m14-42v42M272 178h50m-50 14h50', 2, 'ink'),
    ),
    pill('M272 163h52', 7, 'code-paper'),
    pill('M270 158v48', 7, 'ink'),
    pill('m272 100 18-3m-20 13 26-4', 4, 'code-paper'),
  ],
  subject: [
    ...placed(
      'translate(222 58) rotate(38)',
      tile([-18, -24, 36, 48], 18, 'code-paper'),
      ...faded(
        0.5,
        pill('M-6-22v44M6-22v44M-17-11h34M-17 0h34M-17 11h34', 1.5, 'violet'),
      ),
      outlined(6, tile([-18, -24, 36, 48], 18, 'violet')),
      pill('M0 26v24', 7, 'violet'),
    ),
    ...figure(
      {
        ponytail: true,
        head: [143, 60],
        chest: [139, 95],
        hip: [132, 140],
        arms: [
          [170, 104, 194, 94],
          [108, 98, 86, 118],
        ],
        legs: [
          [112, 174, 82, 200],
          [170, 160, 174, 200],
        ],
      },
      'violet',
      'on-hue',
    ),
    dot(248, 110, 9, 'warning'),
  ],
};

export const volleyball: Scene = {
  hue: 'sun',
  scenery: [
    ...faded(
      0.35,
      pill('M280 94v44m14-44v44m14-44v44M268 109h54m-54 15h54', 2, 'ink'),
    ),
    pill('M268 93h56M268 139h56', 6, 'code-paper'),
    pill('M266 86v120', 7, 'ink'),
  ],
  subject: [
    ...figure(
      {
        head: [151, 60],
        chest: [156, 95],
        hip: [160, 138],
        arms: [
          [186, 86, 208, 74],
          [122, 80, 114, 46],
        ],
        legs: [
          [152, 174, 118, 178],
          [178, 172, 154, 196],
        ],
      },
      'danger',
      'violet',
    ),
    dot(222, 44, 19, 'code-paper'),
    ...[0, 120, 240].flatMap(angle =>
      placed(
        `translate(222 44) rotate(${angle})`,
        pill('M0 0q-3-10 4-17M8 3q-1-9 6-14', 3, 'violet'),
      ),
    ),
  ],
};

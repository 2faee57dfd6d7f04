import {figure} from '../drawing/figure';
import {star, wave} from '../drawing/motifs';
import {dot, faded, patch, pill} from '../drawing/shapes';
import type {Scene} from './scene';

export const swimming: Scene = {
  hue: 'sky',
  scenery: [
    pill(
      'M286 160v-50q0-14 14-14t14 14M286 122h40M286 140h40',
      6,
      'code-paper',
    ),
  ],
  subject: [
    ...figure(
      {
        barefoot: true,
        head: [212, 118],
        chest: [177, 131],
        hip: [130, 144],
        arms: [
          [212, 150, 248, 148],
          [166, 88, 202, 70],
        ],
        legs: [
          [96, 140, 70, 118],
          [98, 160, 66, 162],
        ],
      },
      'violet',
      'violet',
    ),
    patch('M199 130a17.5 17.5 0 1 1 29-19z', 'danger'),
    ...faded(
      0.85,
      patch(`M-8 150${'q12-11 24 0t24 0'.repeat(7)}V240H-8z`, 'sky'),
    ),
    wave(-8, 150, 7, 'code-paper'),
    ...faded(
      0.55,
      wave(64, 182, 2, 'code-paper'),
      wave(184, 204, 2, 'code-paper'),
    ),
    dot(82, 92, 6, 'code-paper'),
    dot(99, 106, 4, 'code-paper'),
    dot(226, 72, 4, 'code-paper'),
  ],
};

export const fitness: Scene = {
  hue: 'violet',
  scenery: [
    pill('M270 184v-8a10 10 0 0 1 20 0v8', 6, 'ink'),
    dot(280, 192, 17, 'warning'),
    pill('M28 197h36', 6, 'ink'),
    pill('M30 191v12M62 191v12', 11, 'sky'),
  ],
  subject: [
    pill('M68 50h184', 6, 'ink'),
    pill('M96 33v34M224 33v34', 15, 'violet'),
    pill('M81 41v18M239 41v18', 11, 'warning'),
    ...figure(
      {
        head: [160, 76],
        chest: [160, 110],
        hip: [160, 150],
        arms: [
          [124, 92, 120, 50],
          [196, 92, 200, 50],
        ],
        legs: [
          [128, 168, 122, 200],
          [192, 168, 198, 200],
        ],
      },
      'lime',
      'on-hue',
    ),
  ],
};

export const athletics: Scene = {
  hue: 'danger',
  scenery: [
    pill('M262 206v-44M302 206v-44', 6, 'ink'),
    pill('M258 162h48', 11, 'code-paper'),
    pill('M44 112h44M28 130h72M56 148h32', 7, 'code-paper'),
  ],
  subject: figure(
    {
      ponytail: true,
      head: [192, 54],
      chest: [177, 87],
      hip: [153, 132],
      arms: [
        [204, 108, 230, 88],
        [142, 80, 120, 102],
      ],
      legs: [
        [128, 168, 88, 180],
        [196, 146, 184, 190],
      ],
    },
    'sun',
    'violet',
  ),
};

export const martialArts: Scene = {
  hue: 'warning',
  scenery: [
    pill('M284 0v70', 3, 'ink'),
    pill('M284 84v64', 36, 'danger'),
    pill('M269 100h30M269 132h30', 5, 'code-paper'),
  ],
  subject: [
    ...figure(
      {
        barefoot: true,
        head: [106, 62],
        chest: [123, 93],
        hip: [152, 130],
        arms: [
          [152, 78, 150, 52],
          [96, 118, 76, 98],
        ],
        legs: [
          [150, 166, 142, 200],
          [192, 108, 234, 82],
        ],
      },
      'violet',
      'violet',
    ),
    pill('m133 134 24-20M138 130l-14 20M138 130l-22 8', 7, 'sun'),
  ],
};

export const gymnastics: Scene = {
  hue: 'mauve',
  scenery: [
    pill('M252 206l6-24M302 206l-6-24', 6, 'ink'),
    pill('M240 180h84', 10, 'sun'),
  ],
  subject: [
    pill('M222 48C200 14 170 22 148 32S96 24 78 44s22 30 8 50', 6, 'danger'),
    pill('m208 72 14-24', 3, 'ink'),
    ...figure(
      {
        barefoot: true,
        ponytail: true,
        head: [162, 66],
        chest: [161, 101],
        hip: [158, 146],
        arms: [
          [190, 92, 208, 72],
          [130, 104, 102, 112],
        ],
        legs: [
          [120, 162, 80, 172],
          [198, 146, 240, 138],
        ],
      },
      'violet',
      'lime',
    ),
  ],
};

export const anySport: Scene = {
  hue: 'lime',
  scenery: [
    dot(274, 186, 22, 'sky'),
    pill('M258 182q14-12 30-4', 4, 'code-paper'),
    dot(44, 195, 13, 'warning'),
  ],
  subject: [
    ...figure(
      {
        head: [160, 54],
        chest: [160, 89],
        hip: [160, 134],
        arms: [
          [128, 78, 108, 52],
          [192, 78, 212, 52],
        ],
        legs: [
          [136, 164, 112, 190],
          [184, 164, 208, 190],
        ],
      },
      'warning',
      'violet',
    ),
    ...star(86, 116, 9, 'violet'),
    ...star(234, 116, 9, 'danger'),
  ],
};

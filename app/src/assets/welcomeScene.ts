import {figure} from '@douz/domain/look/drawing/figure';
import {
  arch,
  codeSketch,
  football,
  star,
  wave,
} from '@douz/domain/look/drawing/motifs';
import {
  dot,
  faded,
  patch,
  pill,
  placed,
  tile,
  type Shape,
} from '@douz/domain/look/drawing/shapes';

const gateway = [
  dot(302, 62, 30, 'sun'),
  ...faded(0.3, pill('M16 78h44M36 60h44', 13, 'violet')),
  ...faded(0.5, pill('M286 84h52', 13, 'mauve')),
  ...faded(0.45, ...arch(40, 280, 0.7, 'sky')),
  ...placed(
    'translate(18 222) scale(.46)',
    wave(0, 0, 2, 'code-paper'),
    wave(0, 24, 2, 'code-paper'),
  ),
  ...faded(0.35, ...arch(320, 280, 0.7, 'violet')),
  patch('M76 280V38a26 26 0 0 1 26-26h156a26 26 0 0 1 26 26v242z', 'lime'),
  ...faded(0.72, ...arch(180, 280, 1.8, 'code-paper')),
  ...star(104, 42, 9, 'violet'),
  ...star(256, 42, 9, 'violet'),
  pill('M140 29h.1m20 0h.1m20 0h.1m20 0h.1m20 0h.1', 6, 'on-hue'),
];

const mother = [
  pill('M166 230l-8 42M188 230l8 42', 16, 'mauve'),
  pill('M157 274h9M196 274h10', 14, 'ink'),
  pill('M176 146l-30 26-20 22M178 146l34 8 14-24', 13, 'skin'),
  pill('M176 146l-30 26M178 146l34 8', 19, 'violet'),
  patch(
    'M159 148a18 18 0 0 1 36 0l13 86a10 10 0 0 1-10 11h-42a10 10 0 0 1-10-11z',
    'violet',
  ),
  pill('M160 184h34', 6, 'sun'),
  pill('M172 128q-14 4-24 16', 12, 'sun'),
  dot(177, 111, 21, 'sun'),
  dot(181, 111, 13, 'skin'),
];

const phone = placed(
  'translate(216 74) rotate(10)',
  tile([0, 0, 40, 62], 10, 'violet'),
  ...codeSketch(4, 8, 2 / 3),
  pill('M12 50h16', 5, 'lime'),
);

const daughter = placed(
  'translate(6 150) scale(.62)',
  ...figure(
    {
      ponytail: true,
      head: [152, 52],
      chest: [151, 88],
      hip: [148, 134],
      arms: [
        [176, 90, 194, 72],
        [122, 100, 108, 126],
      ],
      legs: [
        [134, 170, 112, 200],
        [170, 166, 174, 202],
      ],
    },
    'danger',
    'sun',
  ),
);

const son = placed(
  'translate(156 134) scale(.7)',
  ...figure(
    {
      head: [146, 50],
      chest: [146, 85],
      hip: [148, 132],
      arms: [
        [176, 80, 196, 56],
        [118, 98, 106, 124],
      ],
      legs: [
        [142, 168, 128, 200],
        [180, 156, 204, 182],
      ],
    },
    'sky',
    'violet',
  ),
  ...football(236, 172),
);

/** A family going on through the gate, on 360 × 300. */
export const welcomeScene: Shape[] = [
  ...gateway,
  pill('M12 285h336', 10, 'quiet'),
  ...phone,
  ...mother,
  ...daughter,
  ...son,
  ...star(38, 124, 7, 'warning'),
  ...star(330, 128, 5, 'success'),
];

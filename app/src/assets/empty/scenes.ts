import type {Hue} from '@douz/domain/look/colours';
import {face} from '@douz/domain/look/drawing/figure';
import {
  arch,
  codeSketch,
  football,
  star,
} from '@douz/domain/look/drawing/motifs';
import {
  dot,
  faded,
  outlined,
  patch,
  pill,
  placed,
  tile,
  type Shape,
} from '@douz/domain/look/drawing/shapes';

/** Sets a subject on soft stripes, on 200 × 160. */
function staged(hue: Hue, ...subject: Shape[]): Shape[] {
  return [
    ...faded(0.2, pill('M62 40h92M26 80h148M46 120h92', 36, hue)),
    ...star(22, 38, 6, 'sun'),
    ...star(178, 122, 4.5, 'mauve'),
    dot(186, 46, 3.5, hue),
    ...subject,
  ];
}

const sheet = (...box: Parameters<typeof tile>[0]) => [
  tile(box, 14, 'raised'),
  outlined(1.5, tile(box, 14, 'hairline')),
];

const seal = (x: number, y: number, hue: Hue, sign: string) =>
  placed(`translate(${x} ${y})`, dot(0, 0, 18, hue), pill(sign, 4.5, 'on-hue'));

const TICK = 'm-7 0 5 5 9-10';
const PLUS = 'M-7 0H7M0-7V7';
const CROSS = 'm-5-5 10 10M5-5-5 5';

const bust = (x: number, y: number, scale: number, hue: Hue) =>
  placed(
    `translate(${x} ${y}) scale(${scale})`,
    patch(
      'M-26-8v-22a26 26 0 0 1 52 0v22a8 8 0 0 1-8 8h-36a8 8 0 0 1-8-8z',
      hue,
    ),
    ...face(0, -73),
  );

export const emptyScenes = {
  subscriptions: staged(
    'lime',
    patch('M52 140V38a18 18 0 0 1 18-18h60a18 18 0 0 1 18 18v102z', 'lime'),
    ...arch(100, 140, 0.72, 'on-hue'),
    pill('M100 120V78m-13 13 13-13 13 13', 7, 'lime'),
    pill('M34 142h132', 6, 'ink'),
    dot(46, 127, 12, 'violet'),
    ...placed(
      'translate(152 122) scale(.8)',
      dot(0, 0, 21, 'on-hue'),
      ...football(0, 0),
    ),
  ),
  cards: staged(
    'violet',
    ...placed('rotate(-14 80 130)', tile([50, 26, 72, 108], 16, 'lime')),
    ...placed(
      'rotate(7 110 80)',
      tile([74, 20, 78, 120], 16, 'violet'),
      dot(93, 41, 9, 'sun'),
      pill('M109 37h28M109 47h16', 5, 'code-paper'),
      ...codeSketch(84, 62, 1.2),
    ),
  ),
  invoices: staged(
    'violet',
    ...placed('rotate(-10 90 130)', tile([54, 24, 76, 108], 14, 'violet')),
    ...sheet(66, 20, 80, 118),
    pill('M82 42h26', 8, 'ink'),
    pill('M81 64h50M81 78h36M81 92h44', 6, 'hairline'),
    pill('M83 116h20', 10, 'violet'),
    ...seal(144, 120, 'lime', TICK),
  ),
  search: staged(
    'sky',
    pill('m122 102 30 30', 16, 'violet'),
    dot(92, 72, 42, 'raised'),
    outlined(10, dot(92, 72, 42, 'ink')),
    patch(
      'M92 98C80 86 73 78 73 67a19 19 0 0 1 38 0c0 11-7 19-19 31z',
      'danger',
    ),
    dot(92, 67, 7, 'code-paper'),
  ),
  promotions: staged(
    'mauve',
    pill(
      'M100 52C92 20 62 26 72 44q6 8 28 8c8-32 38-26 28-8q-6 8-28 8',
      8,
      'warning',
    ),
    tile([58, 68, 84, 70], 14, 'mauve'),
    tile([50, 54, 100, 28], 12, 'violet'),
    patch('M91 54h18v84H91z', 'sun'),
    ...seal(144, 120, 'lime', 'M6-7-6 7M-6-6v.1M6 6v.1'),
  ),
  week: staged(
    'sky',
    ...sheet(46, 30, 108, 104),
    patch('M46 60V44a14 14 0 0 1 14-14h80a14 14 0 0 1 14 14v16z', 'violet'),
    pill('M74 22v16M126 22v16', 8, 'ink'),
    pill(
      'M66 78h.1M134 78h.1M66 97h.1M89 97h.1M112 116h.1M134 116h.1',
      12,
      'hairline',
    ),
    pill('M89 78h23', 12, 'lime'),
    pill('M112 97h22', 12, 'sky'),
    pill('M66 116h23', 12, 'warning'),
  ),
  family: staged(
    'lime',
    ...bust(74, 136, 1.14, 'violet'),
    ...bust(128, 136, 1.02, 'lime'),
    dot(128, 62, 20, 'sun'),
    dot(125, 62, 12, 'skin'),
    ...bust(102, 140, 0.6, 'warning'),
    ...seal(158, 120, 'sky', PLUS),
  ),
  offline: staged(
    'sky',
    dot(136, 50, 20, 'sun'),
    dot(92, 66, 32, 'sky'),
    dot(126, 82, 22, 'sky'),
    pill('M62 96h78', 44, 'sky'),
    pill('M76 82q22-20 44 0M86 94q12-10 24 0M98 105v.1', 6, 'code-paper'),
    ...seal(144, 118, 'warning', CROSS),
  ),
  error: staged(
    'warning',
    patch('M91 30a9.5 9.5 0 0 1 18 0l29 102H62z', 'warning'),
    patch('M83 58h34l5 18H78zM73 94h54l5 18H68z', 'code-paper'),
    pill('M52 134h96', 12, 'ink'),
    dot(160, 96, 11, 'violet'),
  ),
  link: staged(
    'lime',
    ...placed(
      'rotate(-6 100 80)',
      ...sheet(36, 36, 124, 80),
      dot(60, 60, 11, 'violet'),
      pill('M80 55h52M80 67h30', 6, 'hairline'),
      pill('M60 94h62', 20, 'lime'),
      pill('M60 94h12m9 0h.1m10 0h.1m10 0h.1m10 0h.1', 5, 'on-hue'),
    ),
    ...placed(
      'translate(146 112) rotate(-45)',
      outlined(7, tile([-30, -11, 36, 22], 11, 'violet')),
      outlined(7, tile([-6, -11, 36, 22], 11, 'ink')),
    ),
  ),
  lock: staged(
    'violet',
    pill('M76 70V50a24 24 0 0 1 48 0v20', 12, 'ink'),
    tile([54, 64, 92, 76], 22, 'lime'),
    ...arch(100, 122, 0.32, 'on-hue'),
  ),
};

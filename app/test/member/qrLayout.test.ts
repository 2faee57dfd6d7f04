import {qrLayout} from '../../src/components/QrCode/qrLayout';

const TOKEN = 'AB7'.repeat(54);
const VERSION_7_MODULES = 45;

test.each([
  [227, 1, 4],
  [318, 1, 6],
  [248, 1.5, 7],
  [339, 2.625, 16],
  [318, 3, 18],
])(
  'in %d points at a density of %d, a module is %d whole pixels',
  (room, density, pixels) => {
    const {size, margin} = qrLayout(TOKEN, room, density);
    expect(size * density).toBeCloseTo(VERSION_7_MODULES * pixels);
    expect(margin * density).toBeCloseTo(4 * pixels);
    expect(size + 2 * margin).toBeLessThanOrEqual(room);
  },
);

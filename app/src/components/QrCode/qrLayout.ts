import {create} from 'qrcode';

export const ERROR_CORRECTION = 'M';
const MARGIN_MODULES = 4;

/**
 * The largest code that fits with every module a whole number of the screen's
 * pixels. Smoothed module edges are what cheap readers stumble on.
 */
export function qrLayout(value: string, maxSize: number, pixelRatio: number) {
  // Any mask gives the same size, and naming one skips the search for the best.
  const modules = create(value, {
    errorCorrectionLevel: ERROR_CORRECTION,
    maskPattern: 0,
  }).modules.size;
  const pixels = Math.floor(
    (maxSize * pixelRatio) / (modules + 2 * MARGIN_MODULES),
  );
  const moduleSize = Math.max(1, pixels) / pixelRatio;
  return {size: modules * moduleSize, margin: MARGIN_MODULES * moduleSize};
}

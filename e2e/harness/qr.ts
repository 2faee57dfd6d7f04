import type {Page} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';

/** Reads the code from a picture of the whole screen, as a reader would. */
export async function scanScreen(page: Page): Promise<string> {
  const {data, width, height} = PNG.sync.read(await page.screenshot());
  // Many readers cannot read light on dark.
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) {
    throw new Error('No QR code can be read on the screen.');
  }
  return code.data;
}

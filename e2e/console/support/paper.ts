import {arrayBuffer} from 'node:stream/consumers';
import {textOfPdf} from '../../harness/pdf';
import type {Desk} from './desk';

/** The words of the PDF that `print` sends to the printer. */
export async function printed({page}: Desk, print: () => Promise<void>) {
  // Headless Chromium cannot print. Without a viewer, the console saves the file.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'pdfViewerEnabled', {value: false});
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    print(),
  ]);
  return textOfPdf(await arrayBuffer(await download.createReadStream()));
}

/** Leaves the page as the printer would get it from `print`. */
export async function previewPrint({page}: Desk, print: () => Promise<void>) {
  await page.evaluate(() => {
    window.print = () => {};
  });
  await print();
  await page.emulateMedia({media: 'print'});
}

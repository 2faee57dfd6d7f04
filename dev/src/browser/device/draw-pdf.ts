import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

GlobalWorkerOptions.workerSrc = new URL(
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  import.meta.url,
).href;

/** A canvas for each page. */
export async function drawPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({data}).promise;
  const canvases = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({scale: 2});
    const {width, height} = viewport;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
      dir: 'ltr',
    });
    await page.render({canvas, viewport}).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

import jsQR from 'jsqr';

const SMALLEST_CODE = 100;
const MARGIN = 24;

function isInSight(picture: SVGElement): boolean {
  const {x, y, width, height} = picture.getBoundingClientRect();
  const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
  return width >= SMALLEST_CODE && picture.contains(onTop);
}

async function decode(picture: SVGElement): Promise<string | undefined> {
  const image = new Image();
  const source = new XMLSerializer().serializeToString(picture);
  image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
  await image.decode();

  const drawn = 2 * picture.clientWidth;
  const side = drawn + 2 * MARGIN;
  const pen = new OffscreenCanvas(side, side).getContext('2d');
  if (!pen) {
    return undefined;
  }
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, side, side);
  pen.drawImage(image, MARGIN, MARGIN, drawn, drawn);
  return jsQR(pen.getImageData(0, 0, side, side).data, side, side)?.data;
}

/** Reads the QR code on the phone's screen from its pixels, as a reader would. */
export async function scanScreen(): Promise<string> {
  const pictures = [...document.querySelectorAll<SVGElement>('#app svg')];
  const readings = await Promise.all(pictures.filter(isInSight).map(decode));
  const text = readings.find(Boolean);
  if (!text) {
    throw new Error('There is no QR code on the screen.');
  }
  return text;
}

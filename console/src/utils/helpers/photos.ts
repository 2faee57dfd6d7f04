const WIDTH = 1024;

/** A small JPEG in Base64. Redrawing it leaves its location data on this computer. */
export async function shrinkPhoto(file: Blob): Promise<string> {
  const image = await createImageBitmap(file);
  const canvas = document.createElement('canvas');
  canvas.width = Math.min(WIDTH, image.width);
  canvas.height = (image.height * canvas.width) / image.width;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}

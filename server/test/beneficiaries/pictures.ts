import sharp from 'sharp';

export const picture = (width = 900, height = 600, background = 'red') =>
  sharp({create: {width, height, channels: 3, background}});

export async function uploadOf(image) {
  return {base64: (await image.toBuffer()).toString('base64')};
}

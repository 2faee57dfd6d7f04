import sharp from 'sharp';
import {expect, test} from 'vitest';
import {addMember} from '../support/callers';
import {ok, refused} from '../support/client';
import {startWorld} from '../support/world';
import {picture, uploadOf} from './pictures';

const world = startWorld();

const pathOf = member => `/beneficiaries/${member.self.id}/photo`;
const encoded = bytes => ({base64: Buffer.from(bytes).toString('base64')});

test('a photo is turned upright, resized and stripped of its location', async () => {
  const member = await addMember(world);
  const blueHalf = await picture(600, 1200, 'blue').png().toBuffer();
  const onItsSide = picture(1200, 1200)
    .composite([{input: blueHalf, left: 0, top: 0}])
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '34/1 2/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg();

  const {photoUrl} = await ok(
    member.put(pathOf(member), await uploadOf(onItsSide)),
  );

  const {headers, bytes} = await member.get(photoUrl);
  const {format, width, height, exif} = await sharp(bytes).metadata();
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect([format, width, height, exif]).toEqual(['jpeg', 512, 512, undefined]);
  const topRight = {left: 500, top: 10, width: 1, height: 1};
  const [red, , blue] = await sharp(bytes).extract(topRight).raw().toBuffer();
  expect(blue).toBeGreaterThan(red);
});

test('the address changes with the photo, and goes with it', async () => {
  const member = await addMember(world);
  const first = await ok(
    member.put(pathOf(member), await uploadOf(picture().png())),
  );
  const second = await ok(
    member.put(pathOf(member), await uploadOf(picture().webp())),
  );
  expect(second.photoUrl).not.toBe(first.photoUrl);

  expect(await ok(member.delete(pathOf(member)))).toMatchObject({
    photoUrl: null,
  });
  expect(await member.get(second.photoUrl)).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('only the holder sees or changes a photo', async () => {
  const [member, stranger] = [await addMember(world), await addMember(world)];
  const upload = await uploadOf(picture().jpeg());
  const {photoUrl} = await ok(member.put(pathOf(member), upload));

  expect((await world.anyone.get(photoUrl)).status).toBe(401);
  expect(await world.anyone.put(pathOf(member), upload)).toMatchObject(
    refused(401, 'unauthenticated'),
  );
  expect((await stranger.get(photoUrl)).status).toBe(404);
  expect((await stranger.put(pathOf(member), upload)).status).toBe(404);
  expect((await stranger.delete(pathOf(member))).status).toBe(404);
  expect((await member.get(photoUrl)).status).toBe(200);
});

test('a file of 6 MB is taken', async () => {
  const member = await addMember(world);
  const padded = Buffer.concat([await picture().jpeg().toBuffer()], 6_000_000);
  expect((await member.put(pathOf(member), encoded(padded))).status).toBe(200);
});

test.each([
  ['text', () => encoded('not a picture')],
  [
    'an SVG',
    () =>
      encoded('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['no bytes', () => ({base64: '!!!'})],
  [
    'half a JPEG',
    async () => encoded((await picture().jpeg().toBuffer()).subarray(0, 1500)),
  ],
  [
    '36 million pixels',
    () => uploadOf(picture(6000, 6000).jpeg({optimiseCoding: false})),
  ],
])('%s is refused, and the photo stays', async (_what, upload) => {
  const member = await addMember(world);
  const {photoUrl} = await ok(
    member.put(pathOf(member), await uploadOf(picture().png())),
  );
  expect(await member.put(pathOf(member), await upload())).toMatchObject(
    refused(422, 'unreadable_photo'),
  );
  expect(await ok(member.get('/beneficiaries'))).toMatchObject([{photoUrl}]);
});

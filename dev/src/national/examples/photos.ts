import sharp from 'sharp';
import type {Scene} from './example';

/** The grain gives it the weight of a real portrait. */
const jpeg = await sharp({
  create: {
    width: 512,
    height: 512,
    channels: 3,
    background: 'grey',
    noise: {type: 'gaussian', mean: 128, sigma: 10},
  },
})
  .jpeg()
  .toBuffer();

export function photoUpload({family}: Scene) {
  return {
    params: {id: family.holderId},
    body: {base64: jpeg.toString('base64')},
  };
}

export async function holderWithPhoto({pool, family}: Scene) {
  await pool.query(
    `with holder as (
      update beneficiaries set photo_set_at = created_at where id = $1 and photo_set_at is null returning id
    )
    insert into photos select id, $2 from holder`,
    [family.holderId, jpeg],
  );
  return {params: {id: family.holderId}};
}

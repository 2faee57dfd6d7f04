import {LARGEST_PHOTO_BYTES} from '@douz/domain/contracts/beneficiaries';
import {Refusal} from '@douz/domain/failures/refusal';
import {palettes} from '@douz/domain/look/colours';
import {toIso, type Instant} from '@douz/domain/rules/time';
import {eq, sql} from 'drizzle-orm';
import sharp from 'sharp';
import type {Transaction} from '../database/database';
import {workLane} from '../limits/work-lane';
import {beneficiaries, photos} from './beneficiaries.tables';

/** Base64 adds a third. */
export const LARGEST_PHOTO_BODY = LARGEST_PHOTO_BYTES * 1.4;

const SIDE = 512;
const MOST_PIXELS = 25_000_000;

sharp.concurrency(1);
sharp.cache(false);
// No other decoder, such as SVG's, ever sees an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    type => `VipsForeignLoad${type}Buffer`,
  ),
});

const inTurn = workLane(8);

/** An upright, square JPEG with none of the original's metadata. */
export function preparePhoto(base64: string): Promise<Buffer> {
  return inTurn(async () => {
    try {
      return await sharp(Buffer.from(base64, 'base64'), {
        limitInputPixels: MOST_PIXELS,
        autoOrient: true,
        // Some phone cameras write JPEGs that decode well but with warnings.
        failOn: 'truncated',
      })
        .resize(SIDE, SIDE)
        .flatten({background: palettes.light.raised})
        .jpeg()
        .timeout({seconds: 10})
        .toBuffer();
    } catch {
      throw new Refusal('unreadable_photo', {field: 'base64'});
    }
  });
}

/** Null removes the photo. */
export async function storePhoto(
  tx: Transaction,
  beneficiaryId: string,
  jpeg: Buffer | null,
  now: Instant,
): Promise<void> {
  // The photo's address holds this stamp, so it always moves forward.
  const stamp = sql`greatest(${toIso(now)}, ${beneficiaries.photoSetAt} + interval '1 millisecond')`;
  await tx
    .update(beneficiaries)
    .set({photoSetAt: jpeg && stamp})
    .where(eq(beneficiaries.id, beneficiaryId));
  await tx.delete(photos).where(eq(photos.beneficiaryId, beneficiaryId));
  if (jpeg) {
    await tx.insert(photos).values({beneficiaryId, jpeg});
  }
}

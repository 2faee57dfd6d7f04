import type {Scope} from '@douz/domain/contracts/money';
import {invalidField} from '@douz/domain/failures/fields';
import {found} from '@douz/domain/failures/refusal';
import {eq} from 'drizzle-orm';
import {facilities} from '../catalogue/catalogue.tables';
import type {Queryable} from '../database/database';
import {scoped} from './scope';
import type {StaffCaller} from './staff-caller';

/** For work done at one facility: the caller's own, or the one an administrator names. */
export async function facilityOf(
  db: Queryable,
  caller: StaffCaller,
  asked: Scope,
): Promise<string> {
  const {facilityId} = scoped(caller, asked);
  if (!facilityId) {
    throw invalidField('facilityId', 'required');
  }
  if (caller.facilityId) {
    return facilityId;
  }
  const [named] = await db
    .select({id: facilities.id})
    .from(facilities)
    .where(eq(facilities.id, facilityId));
  return found(named).id;
}

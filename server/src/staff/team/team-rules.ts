import type {StaffDetails} from '@douz/domain/contracts/staff';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {rolesManagedBy} from '@douz/domain/rules/staff';
import {eq, isNotNull, ne, or} from 'drizzle-orm';
import type {Transaction} from '../../database/database';
import {breaksConstraint} from '../../database/errors';
import {lockName} from '../../database/named-lock';
import {checkWorksAt, type StaffCaller} from '../staff-caller';
import {staff} from '../staff.tables';
import {enabledStaff, type StaffRow} from './staff.queries';

export function checkManages(
  caller: StaffCaller,
  post: Pick<StaffDetails, 'role' | 'facilityId'>,
): void {
  if (post.facilityId) {
    checkWorksAt(caller, post.facilityId);
  }
  if (!rolesManagedBy(caller.role).includes(post.role)) {
    throw new Refusal('forbidden');
  }
}

/** Changes take turns, or two administrators could remove each other at once. */
export async function lockColleague(
  tx: Transaction,
  caller: StaffCaller,
  id: string,
): Promise<StaffRow> {
  await lockName(tx, 'team');
  const [row] = await tx
    .select()
    .from(staff)
    .where(eq(staff.id, id))
    .for('no key update');
  const colleague = found(row);
  checkManages(caller, colleague);
  return colleague;
}

/** An administrator who has yet to accept an invitation does not count. */
export async function checkAnAdminStays(
  tx: Transaction,
  caller: StaffCaller,
  leaving: StaffRow,
): Promise<void> {
  if (leaving.role !== 'admin') {
    return;
  }
  const others = await enabledStaff(
    tx,
    eq(staff.role, 'admin'),
    ne(staff.id, leaving.id),
    or(isNotNull(staff.passwordHash), eq(staff.id, caller.id)),
  );
  if (others.length === 0) {
    throw new Refusal('last_admin');
  }
}

export function refuseBadDetails(error: unknown): never {
  if (breaksConstraint(error, 'staff_email_unique')) {
    throw new Refusal('staff_email_taken', {field: 'email'});
  }
  if (breaksConstraint(error, 'staff_facility_id_facilities_id_fk')) {
    throw new Refusal('not_found', {field: 'facilityId'});
  }
  throw error;
}

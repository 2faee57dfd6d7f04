import type {StaffMember} from '@douz/domain/contracts/staff';
import {and, eq, isNull, ne, type SQL} from 'drizzle-orm';
import type {Queryable, Transaction} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {fingerprintOf} from '../../secrets/bearer-secrets';
import {passwordLinks, staff, staffSessions} from '../staff.tables';

export type StaffRow = typeof staff.$inferSelect;

export function staffView(row: StaffRow): StaffMember {
  const {id, fullName, email, role, facilityId, language} = row;
  const whenEnabled = row.passwordHash ? 'active' : 'invited';
  const status = row.disabledAt === null ? whenEnabled : 'disabled';
  return {id, fullName, email, role, facilityId, language, status};
}

export function enabledStaff(
  db: Queryable,
  ...conditions: (SQL | undefined)[]
) {
  return db
    .select()
    .from(staff)
    .where(and(isNull(staff.disabledAt), ...conditions));
}

/** Whatever gives or takes someone's access holds this lock, so the two cannot cross. */
export async function lockEnabled(
  tx: Transaction,
  id: string,
): Promise<StaffRow | undefined> {
  const [row] = await enabledStaff(tx, eq(staff.id, id)).for('no key update');
  return row;
}

export async function updateStaff(
  db: Queryable,
  id: string,
  values: Partial<StaffRow>,
): Promise<StaffRow> {
  return onlyRow(
    await db.update(staff).set(values).where(eq(staff.id, id)).returning(),
  );
}

export async function endSessions(
  tx: Transaction,
  staffId: string,
  keptToken = '',
): Promise<void> {
  await tx
    .delete(staffSessions)
    .where(
      and(
        eq(staffSessions.staffId, staffId),
        ne(staffSessions.fingerprint, fingerprintOf(keptToken)),
      ),
    );
}

/** Ends someone's sessions, and the link that would start another. */
export async function endAccess(
  tx: Transaction,
  staffId: string,
  keptToken?: string,
): Promise<void> {
  await endSessions(tx, staffId, keptToken);
  await tx.delete(passwordLinks).where(eq(passwordLinks.staffId, staffId));
}

import {PASSWORD_PAGE} from '@douz/domain/contracts/staff';
import {Refusal} from '@douz/domain/failures/refusal';
import {DAY, HOUR, type Instant} from '@douz/domain/rules/time';
import {and, eq, gt, inArray} from 'drizzle-orm';
import type {Queryable, Transaction} from '../../database/database';
import {drawSecret, fingerprintOf} from '../../secrets/bearer-secrets';
import {passwordLinks, staff} from '../staff.tables';
import {enabledStaff, type StaffRow} from './staff.queries';

const LIFETIMES = {invitation: 3 * DAY, forgotten: HOUR};

export function linkKindFor(person: StaffRow): keyof typeof LIFETIMES {
  return person.passwordHash ? 'forgotten' : 'invitation';
}

export interface LinkTerms {
  now: Instant;
  publicUrl: string;
}

/** An address at which someone can choose a password, once. It replaces their last. */
export async function issueLink(
  tx: Transaction,
  person: StaffRow,
  {now, publicUrl}: LinkTerms,
): Promise<string> {
  const secret = drawSecret('invite');
  const link = {
    fingerprint: fingerprintOf(secret),
    expiresAt: now + LIFETIMES[linkKindFor(person)],
  };
  await tx
    .insert(passwordLinks)
    .values({staffId: person.id, ...link})
    .onConflictDoUpdate({target: passwordLinks.staffId, set: link});
  return `${publicUrl}/console${PASSWORD_PAGE}#${secret}`;
}

export async function linkHolder(
  db: Queryable,
  secret: string,
  now: Instant,
): Promise<StaffRow> {
  const holders = db
    .select({id: passwordLinks.staffId})
    .from(passwordLinks)
    .where(
      and(
        eq(passwordLinks.fingerprint, fingerprintOf(secret)),
        gt(passwordLinks.expiresAt, now),
      ),
    );
  const [holder] = await enabledStaff(db, inArray(staff.id, holders));
  if (!holder) {
    throw new Refusal('link_expired');
  }
  return holder;
}

import {
  MEMBER_SESSION_LIFETIME,
  STAFF_SESSION_LIFETIME,
} from '@douz/domain/rules/sign-in';
import {MINUTE, type Instant} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {and, eq, isNull, lte, ne, sql} from 'drizzle-orm';
import {memberSessions} from '../accounts/accounts.tables';
import {Database, type Queryable} from '../database/database';
import {Scheduled} from '../jobs/on-job';
import type {StaffCaller} from '../staff/staff-caller';
import {staff, staffSessions} from '../staff/staff.tables';
import {NetworkClock} from '../time/network-clock';
import {drawSecret, fingerprintOf, isSecretOf} from './bearer-secrets';

const KINDS = {
  member: {table: memberSessions, lifetime: MEMBER_SESSION_LIFETIME},
  staff: {table: staffSessions, lifetime: STAFF_SESSION_LIFETIME},
};

@Injectable()
export class SessionsService {
  private readonly findMember;
  private readonly findStaff;

  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {
    const fingerprint = sql.placeholder('fingerprint');
    this.findMember = db
      .select()
      .from(memberSessions)
      .where(eq(memberSessions.fingerprint, fingerprint))
      .prepare('member_session');
    this.findStaff = db
      .select({
        session: staffSessions,
        caller: {id: staff.id, role: staff.role, facilityId: staff.facilityId},
      })
      .from(staffSessions)
      .innerJoin(staff, eq(staff.id, staffSessions.staffId))
      .where(
        and(
          eq(staffSessions.fingerprint, fingerprint),
          isNull(staff.disabledAt),
        ),
      )
      .prepare('staff_session');
  }

  async openForMember(db: Queryable, accountId: string): Promise<string> {
    const token = drawSecret('member');
    await db.insert(memberSessions).values({...this.rowFor(token), accountId});
    return token;
  }

  async openForStaff(db: Queryable, staffId: string): Promise<string> {
    const token = drawSecret('staff');
    await db.insert(staffSessions).values({...this.rowFor(token), staffId});
    return token;
  }

  async accountIdOf(token: string): Promise<string | undefined> {
    const [session] = await this.findMember.execute({
      fingerprint: fingerprintOf(token),
    });
    return session && (await this.extend('member', session))
      ? session.accountId
      : undefined;
  }

  async staffOf(token: string): Promise<StaffCaller | undefined> {
    const [row] = await this.findStaff.execute({
      fingerprint: fingerprintOf(token),
    });
    return row && (await this.extend('staff', row.session))
      ? row.caller
      : undefined;
  }

  async isOpen(token: string): Promise<boolean> {
    return Boolean(
      isSecretOf('staff', token)
        ? await this.staffOf(token)
        : await this.accountIdOf(token),
    );
  }

  async close(token: string): Promise<void> {
    const {table} = KINDS[isSecretOf('staff', token) ? 'staff' : 'member'];
    await this.db
      .delete(table)
      .where(eq(table.fingerprint, fingerprintOf(token)));
  }

  /** Signs a member out everywhere but where `keptToken` is used. */
  async closeOthers(
    db: Queryable,
    accountId: string,
    keptToken: string,
  ): Promise<void> {
    await db
      .delete(memberSessions)
      .where(
        and(
          eq(memberSessions.accountId, accountId),
          ne(memberSessions.fingerprint, fingerprintOf(keptToken)),
        ),
      );
  }

  @Scheduled('forget_lapsed_sessions', 30)
  async forgetLapsed(): Promise<void> {
    for (const {table, lifetime} of Object.values(KINDS)) {
      await this.db
        .delete(table)
        .where(lte(table.lastUsedAt, this.clock.now() - lifetime));
    }
  }

  private rowFor(token: string) {
    return {fingerprint: fingerprintOf(token), lastUsedAt: this.clock.now()};
  }

  /** False for a session that has lapsed. */
  private async extend(
    kind: keyof typeof KINDS,
    session: {fingerprint: string; lastUsedAt: Instant},
  ): Promise<boolean> {
    const {table, lifetime} = KINDS[kind];
    const now = this.clock.now();
    const idle = now - session.lastUsedAt;
    // Once a minute at most, so that reads stay reads.
    if (idle > MINUTE && idle < lifetime) {
      await this.db
        .update(table)
        .set({lastUsedAt: now})
        .where(eq(table.fingerprint, session.fingerprint));
    }
    return idle < lifetime;
  }
}

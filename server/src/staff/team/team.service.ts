import type {AuditAction} from '@douz/domain/contracts/audit';
import type {StaffDetails, StaffMember} from '@douz/domain/contracts/staff';
import {Refusal} from '@douz/domain/failures/refusal';
import {Injectable} from '@nestjs/common';
import {Database, type Transaction} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {inScope, scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {staff} from '../staff.tables';
import {queueLink} from './link-mail';
import {
  endAccess,
  endSessions,
  staffView,
  updateStaff,
  type StaffRow,
} from './staff.queries';
import {
  checkAnAdminStays,
  checkManages,
  lockColleague,
  refuseBadDetails,
} from './team-rules';

/** Takes away a password and what it opened, and mails a link to choose another. */
async function inviteAfresh(tx: Transaction, caller: StaffCaller, id: string) {
  // A mistyped address or a lost mail would lock the caller out.
  if (id === caller.id) {
    throw new Refusal('own_account');
  }
  await endAccess(tx, id);
  await queueLink(tx, id);
  return {passwordHash: null};
}

@Injectable()
export class TeamService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  async list(caller: StaffCaller): Promise<StaffMember[]> {
    const rows = await this.db
      .select()
      .from(staff)
      .where(inScope(staff.facilityId, scoped(caller, {})))
      .orderBy(staff.fullName, staff.id);
    return rows.map(staffView);
  }

  invite(caller: StaffCaller, details: StaffDetails): Promise<StaffMember> {
    checkManages(caller, details);
    const values = {...details, createdAt: this.clock.now()};
    return this.audited(caller, 'staff_invited', async tx => {
      const person = onlyRow(await tx.insert(staff).values(values).returning());
      await queueLink(tx, person.id);
      return person;
    });
  }

  change(
    caller: StaffCaller,
    id: string,
    details: StaffDetails,
  ): Promise<StaffMember> {
    return this.alter(caller, id, 'staff_changed', async (tx, person) => {
      checkManages(caller, details);
      if (
        details.role !== person.role ||
        details.facilityId !== person.facilityId
      ) {
        await checkAnAdminStays(tx, caller, person);
        await endSessions(tx, id);
      }
      // Whoever reads the old address may have chosen the password.
      return details.email === person.email
        ? details
        : {...details, ...(await inviteAfresh(tx, caller, id))};
    });
  }

  reset(caller: StaffCaller, id: string): Promise<StaffMember> {
    return this.alter(caller, id, 'staff_reset', (tx, person) => {
      if (person.disabledAt !== null) {
        throw new Refusal('staff_is_disabled');
      }
      return inviteAfresh(tx, caller, id);
    });
  }

  disable(caller: StaffCaller, id: string): Promise<StaffMember> {
    return this.alter(caller, id, 'staff_disabled', async (tx, person) => {
      await checkAnAdminStays(tx, caller, person);
      await endAccess(tx, id);
      return {disabledAt: person.disabledAt ?? this.clock.now()};
    });
  }

  enable(caller: StaffCaller, id: string): Promise<StaffMember> {
    return this.alter(caller, id, 'staff_enabled', async (tx, person) => {
      if (person.disabledAt !== null && !person.passwordHash) {
        await queueLink(tx, id);
      }
      return {disabledAt: null};
    });
  }

  private alter(
    caller: StaffCaller,
    id: string,
    action: AuditAction,
    newValues: (
      tx: Transaction,
      person: StaffRow,
    ) => Promise<Partial<StaffRow>>,
  ) {
    return this.audited(caller, action, async tx => {
      const person = await lockColleague(tx, caller, id);
      return updateStaff(tx, id, await newValues(tx, person));
    });
  }

  private audited(
    by: StaffCaller,
    action: AuditAction,
    write: (tx: Transaction) => Promise<StaffRow>,
  ) {
    return this.db
      .transaction(async tx => {
        const person = await write(tx);
        const {id: subjectId, fullName: label, facilityId, role} = person;
        const at = this.clock.now();
        await recordAudit(tx, {
          by,
          at,
          action,
          facilityId,
          subjectId,
          label,
          role,
        });
        return staffView(person);
      })
      .catch(refuseBadDetails);
  }
}

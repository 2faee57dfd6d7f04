import type {Attendee, Roster} from '@douz/domain/contracts/gate';
import type {Scope} from '@douz/domain/contracts/money';
import {closureOn} from '@douz/domain/rules/opening';
import {toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {and, eq, gte, sql} from 'drizzle-orm';
import {closures} from '../../catalogue/catalogue.tables';
import {Database} from '../../database/database';
import {hasCardOn} from '../../subscriptions/conditions';
import {NetworkClock} from '../../time/network-clock';
import {facilityOf} from '../facility-of';
import type {StaffCaller} from '../staff-caller';
import {entriesToSession, sessionsOn} from './attendance.queries';
import {EntrantsService} from './entrants.service';

@Injectable()
export class RosterService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly people: EntrantsService,
  ) {}

  async today(caller: StaffCaller, scope: Scope): Promise<Roster> {
    const facilityId = await facilityOf(this.db, caller, scope);
    const today = this.clock.today();
    const notOver = await this.db
      .select()
      .from(closures)
      .where(
        and(eq(closures.facilityId, facilityId), gte(closures.endDate, today)),
      );
    const closure = closureOn(notOver, today);
    return closure
      ? {closedFor: closure.reasons, sessions: []}
      : {
          closedFor: null,
          sessions: await sessionsOn(this.db, facilityId, today),
        };
  }

  /** Everyone who holds the slot. Free access can have thousands, so only those who came. */
  async attendees(
    caller: StaffCaller,
    scope: Scope,
    sessionId: string,
  ): Promise<Attendee[]> {
    const facilityId = await facilityOf(this.db, caller, scope);
    const today = this.clock.today();
    const entries = await entriesToSession(
      this.db,
      facilityId,
      today,
      sessionId,
    );
    const faces = await this.people.faces(
      facilityId,
      sql`${hasCardOn(today)} and (
        ${sessionId} = any(subscriptions.slot_ids) or subscriptions.id = any(${sql.param([...entries.keys()])})
      )`,
    );
    return faces.map(face => {
      const at = entries.get(face.subscriptionId);
      return {...face, enteredAt: at ? toIso(at) : null};
    });
  }
}

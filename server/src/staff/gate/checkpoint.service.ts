import type {
  GateVerdict,
  ManualEntry,
  StaffScan,
} from '@douz/domain/contracts/gate';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {
  ScansService,
  verdictOf,
  type Judgement,
  type StaffPost,
} from '../../access/scans.service';
import {Database} from '../../database/database';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {facilityOf} from '../facility-of';
import type {StaffCaller} from '../staff-caller';
import {EntrantsService} from './entrants.service';
import {enterByHand} from './manual-entry';

/** A gate kept by a member of staff, who is also shown whom the verdict is about. */
@Injectable()
export class CheckpointService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly scans: ScansService,
    private readonly people: EntrantsService,
  ) {}

  scan(guard: StaffCaller, scan: StaffScan): Promise<GateVerdict> {
    return this.answer(guard, scan, post => this.scans.scan(post, scan));
  }

  enter(guard: StaffCaller, entry: ManualEntry): Promise<GateVerdict> {
    return this.answer(guard, entry, post =>
      this.db.transaction(tx =>
        enterByHand(tx, post, entry, this.clock.read()),
      ),
    );
  }

  private async answer(
    guard: StaffCaller,
    request: StaffScan | ManualEntry,
    judge: (post: StaffPost) => Promise<Judgement>,
  ): Promise<GateVerdict> {
    const facilityId = await facilityOf(this.db, guard, request);
    const judgement = await judge({staffId: guard.id, facilityId});
    const [entrant = null] = judgement.subscriptionId
      ? await this.people.entrants(
          facilityId,
          eq(subscriptions.id, judgement.subscriptionId),
          request.scanId,
        )
      : [];
    return {...verdictOf(judgement), entrant};
  }
}

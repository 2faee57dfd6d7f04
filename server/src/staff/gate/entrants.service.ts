import type {Entrant, EntrantMatches, Face} from '@douz/domain/contracts/gate';
import type {MemberSearch} from '@douz/domain/contracts/members';
import {ageOn} from '@douz/domain/rules/calendar';
import {toIso} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {and, eq, inArray, or, type SQL} from 'drizzle-orm';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {Database} from '../../database/database';
import {SETTINGS, type Settings} from '../../settings/settings';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import {hasCardOn} from '../../subscriptions/conditions';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {facilityOf} from '../facility-of';
import {findMembers} from '../members/member-search';
import {photoUrlOf} from '../members/member-view';
import {selectSubscribers} from '../members/subscriber.queries';
import type {StaffCaller} from '../staff-caller';
import {lastEntries} from './attendance.queries';

/** People as a guard sees them. Those of another facility are always left out. */
@Injectable()
export class EntrantsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Each running subscription of the members found, or the latest of one who has none. */
  async find(
    caller: StaffCaller,
    search: MemberSearch,
  ): Promise<EntrantMatches> {
    const facilityId = await facilityOf(this.db, caller, search);
    const moment = this.clock.read();
    const {matches, hasMore} = await findMembers(
      this.db,
      {...search, facilityId},
      moment,
    );
    const recordIds = matches.flatMap(match => match.recordIds);
    const latestIds = matches.map(match => match.subscriptionId);
    const which = or(
      inArray(subscriptions.id, latestIds),
      and(
        inArray(subscriptions.beneficiaryId, recordIds),
        hasCardOn(moment.today),
      ),
    );
    return {entrants: await this.entrants(facilityId, which), hasMore};
  }

  async entrants(
    facilityId: string,
    which: SQL | undefined,
    scanId?: string,
  ): Promise<Entrant[]> {
    const faces = await this.faces(facilityId, which, scanId);
    const held = await subscriptionsWithIds(
      this.db,
      faces.map(face => face.subscriptionId),
      this.clock.read(),
    );
    return faces.flatMap(face =>
      held
        .filter(({id}) => id === face.subscriptionId)
        .map(({activity, plan, slots, status, startDate, endDate}) => ({
          ...face,
          activity,
          plan,
          slots,
          status,
          startDate,
          endDate,
        })),
    );
  }

  /** By name. `scanId` is the scan being answered, which is not the last entry. */
  async faces(
    facilityId: string,
    which: SQL | undefined,
    scanId?: string,
  ): Promise<Face[]> {
    const subscribers = await selectSubscribers(
      this.db,
      and(eq(subscriptions.facilityId, facilityId), which),
    ).orderBy(
      beneficiaries.searchName,
      beneficiaries.id,
      subscriptions.createdAt,
    );
    const personIds = subscribers.map(({person}) => person.id);
    const entries = await lastEntries(this.db, facilityId, personIds, scanId);
    const today = this.clock.today();
    return subscribers.map(subscriber => {
      const {id, fullName, birthDate, identityChangedAt} = subscriber.person;
      const lastEntry = entries.get(id);
      return {
        subscriptionId: subscriber.subscription.id,
        fullName,
        age: ageOn(birthDate, today),
        photoUrl: photoUrlOf(subscriber, this.settings.publicUrl),
        lastEntryAt: lastEntry ? toIso(lastEntry) : null,
        identityChanged: (identityChangedAt ?? 0) > (lastEntry ?? Infinity),
      };
    });
  }
}

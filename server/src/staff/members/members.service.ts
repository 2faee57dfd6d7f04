import type {
  MemberMatches,
  MemberRecord,
  MemberSearch,
} from '@douz/domain/contracts/members';
import {Inject, Injectable} from '@nestjs/common';
import {inArray} from 'drizzle-orm';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {Database} from '../../database/database';
import {SETTINGS, type Settings} from '../../settings/settings';
import {subscriptionsWithIds} from '../../subscriptions/subscription.queries';
import {subscriptions} from '../../subscriptions/subscriptions.tables';
import {NetworkClock} from '../../time/network-clock';
import {scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {historyOf} from './member-history';
import {findMembers} from './member-search';
import {memberView} from './member-view';
import {
  memberFile,
  photoOfRecord,
  selectSubscribers,
} from './subscriber.queries';

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async search(
    caller: StaffCaller,
    search: MemberSearch,
  ): Promise<MemberMatches> {
    const moment = this.clock.read();
    const {matches, hasMore} = await findMembers(
      this.db,
      scoped(caller, search),
      moment,
    );
    const shown = new Map(
      matches.map(match => [match.namedBy, match.subscriptionId]),
    );
    const [held, subscribers] = await Promise.all([
      subscriptionsWithIds(this.db, [...shown.values()], moment),
      selectSubscribers(
        this.db,
        inArray(subscriptions.id, [...shown.keys()]),
      ).orderBy(beneficiaries.searchName, beneficiaries.birthDate),
    ]);
    const members = subscribers.flatMap(subscriber => {
      const shownId = shown.get(subscriber.subscription.id);
      const subscription = held.find(({id}) => id === shownId);
      return subscription
        ? {...memberView(subscriber, this.settings.publicUrl), subscription}
        : [];
    });
    return {members, hasMore};
  }

  async record(caller: StaffCaller, id: string): Promise<MemberRecord> {
    const file = await memberFile(this.db, id, scoped(caller, {}));
    return {
      ...memberView(file, this.settings.publicUrl),
      ...(await historyOf(this.db, file, this.clock.read())),
    };
  }

  photo(caller: StaffCaller, id: string): Promise<Buffer> {
    return photoOfRecord(this.db, id, scoped(caller, {}));
  }
}

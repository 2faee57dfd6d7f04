import type {FacilityOffer} from '@douz/domain/contracts/catalogue';
import {found} from '@douz/domain/failures/refusal';
import {Injectable} from '@nestjs/common';
import {Database} from '../database/database';
import {prepared} from '../database/prepared';
import {onlyRow} from '../database/rows';
import {NetworkClock} from '../time/network-clock';
import {catalogueRevision} from './catalogue.tables';
import {findFacility, listActivities, listFacilities} from './facility.queries';
import {packList, type PackedList} from './packed-list';
import {plansOfFacility} from './plan.queries';
import {listPromotions} from './promotion.queries';

const LISTS = {
  activities: listActivities,
  facilities: listFacilities,
  promotions: listPromotions,
};
type ListName = keyof typeof LISTS;

const presentRevision = prepared(db =>
  db.select().from(catalogueRevision).prepare('catalogue_revision'),
);

@Injectable()
export class CatalogueService {
  private readonly kept = new Map<
    ListName,
    {version: string; list: Promise<PackedList>}
  >();

  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  /** Read again only when the date has changed, or the catalogue has in any process. */
  async list(name: ListName): Promise<PackedList> {
    const today = this.clock.today();
    const {revision} = onlyRow(await presentRevision(this.db).execute());
    const version = revision + today;
    const kept = this.kept.get(name);
    if (kept?.version === version) {
      return kept.list;
    }
    const list = LISTS[name](this.db, today).then(packList);
    this.kept.set(name, {version, list});
    list.catch(() => this.kept.delete(name));
    return list;
  }

  async offer(facilityId: string): Promise<FacilityOffer> {
    const {now, today} = this.clock.read();
    const facility = found(await findFacility(this.db, facilityId, today));
    return {
      ...facility,
      plans: await plansOfFacility(this.db, facilityId, now),
    };
  }
}

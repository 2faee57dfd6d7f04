import type {PersonalData} from '@douz/domain/contracts/personal-data';
import {HOUR, toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {visitsOfAccount} from '../../access/visit.queries';
import {BeneficiariesService} from '../../beneficiaries/beneficiaries.service';
import {Database} from '../../database/database';
import {InvoicesService} from '../../invoices/invoices.service';
import {RateLimits} from '../../limits/rate-limits.service';
import {OrderReader} from '../../orders/order-reader';
import {subscriptionsOfAccount} from '../../subscriptions/subscription.queries';
import {NetworkClock} from '../../time/network-clock';
import {accountView, ownAccount} from '../account.queries';

const EXPORTS = {name: 'export', most: 20, per: HOUR};

@Injectable()
export class DataExporter {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly limits: RateLimits,
    private readonly family: BeneficiariesService,
    private readonly orders: OrderReader,
    private readonly invoices: InvoicesService,
  ) {}

  async export(accountId: string): Promise<PersonalData> {
    await this.limits.spend(EXPORTS, accountId);
    const moment = this.clock.read();
    return {
      exportedAt: toIso(moment.now),
      account: accountView(await ownAccount(this.db, accountId)),
      beneficiaries: await this.peopleOf(accountId),
      subscriptions: await subscriptionsOfAccount(this.db, accountId, moment),
      orders: await this.orders.all(accountId),
      invoices: await this.invoices.list(accountId),
      visits: await visitsOfAccount(this.db, accountId),
    };
  }

  private async peopleOf(
    accountId: string,
  ): Promise<PersonalData['beneficiaries']> {
    const people = [];
    for (const person of await this.family.list(accountId)) {
      const jpeg = person.photoUrl
        ? await this.family.photo(accountId, person.id)
        : undefined;
      people.push({...person, photoBase64: jpeg?.toString('base64') ?? null});
    }
    return people;
  }
}

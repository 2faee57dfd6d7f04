import {accountSchema} from '@douz/domain/contracts/account';
import type {PersonalData} from '@douz/domain/contracts/personal-data';
import {Refusal} from '@douz/domain/failures/refusal';
import {isUnpaid} from '@douz/domain/rules/orders';
import {toIso} from '@douz/domain/rules/time';
import type {AccountRow} from './records';
import {invoiceView, orderView, personView, subscriptionView} from './views';
import {ownedBy, type World} from './world';

export function personalDataOf(
  world: World,
  account: AccountRow,
): PersonalData {
  const {people, subscriptions, orders, invoices, visits} = world.records;
  const held = ownedBy(account, subscriptions);
  return {
    exportedAt: toIso(world.now),
    account: accountSchema.parse(account),
    beneficiaries: ownedBy(account, people).map(row => ({
      ...personView(world, row),
      photoBase64: row.photo?.base64 ?? null,
    })),
    subscriptions: held.map(row => subscriptionView(world, row)),
    orders: ownedBy(account, orders).map(row => orderView(world, row)),
    invoices: ownedBy(account, invoices).map(row => invoiceView(world, row)),
    visits: visits.filter(visit =>
      held.some(({id}) => id === visit.subscriptionId),
    ),
  };
}

export function eraseAccount({records}: World, account: AccountRow): void {
  if (ownedBy(account, records.orders).some(({status}) => isUnpaid(status))) {
    throw new Refusal('order_pending');
  }
  for (const subscription of ownedBy(account, records.subscriptions)) {
    subscription.accountId = null;
    if (!subscription.onSite) {
      subscription.status = 'cancelled';
    }
  }
  const isOthers = ({accountId}: {accountId: string}) =>
    accountId !== account.id;
  records.people = records.people.filter(isOthers);
  records.sessions = records.sessions.filter(isOthers);
  records.accounts = records.accounts.filter(other => other !== account);
}

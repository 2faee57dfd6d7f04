import type {Backstage} from '@douz/dev/backstage/backstage';
import {signUp} from '@douz/dev/backstage/member';
import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import type {Order, PaymentMethod} from '@douz/domain/contracts/orders';
import {found} from '@douz/domain/failures/refusal';
import {isUnpaid} from '@douz/domain/rules/orders';
import {START, TODAY} from '../../harness/test';
import {pool} from './offers';
import {newcomer} from './people';

/** CMI tells the server that the order is paid. */
export async function approveAtBank({hostedPageUrl}: Order): Promise<void> {
  const request = await openHostedPage(found(hostedPageUrl));
  await sendCallback(cmiNotice(request, 'approve'));
}

/** A new holder, who prepares a test through the API. */
export async function signUpParent(backstage: Backstage) {
  const details = newcomer();
  const {password} = details;
  const member = await signUp(backstage, details);

  /** For the whole family. */
  async function order(method: PaymentMethod, {plan, slots} = pool) {
    const basket = {
      planId: plan.id,
      slotIds: slots.map(({id}) => id),
      beneficiaryIds: (await member.family()).map(({id}) => id),
    };
    return member.order(basket, method);
  }

  return {
    ...details,
    ...member,
    order,

    /** A month at the pool for the whole family, paid on that day. */
    async subscribe(startDate = TODAY) {
      await backstage.setClock(Date.parse(`${startDate}T09:00:00Z`));
      await approveAtBank(await order('card'));
      await backstage.setClock(START);
      return member.subscriptions();
    },

    endOtherSessions: () =>
      member.http.post('/account/password', {
        currentPassword: password,
        password,
      }),

    /** Gives seats and linked registrations back, for the worker's next test. */
    async leave() {
      await backstage.setClock(START);
      const {status} = await member.http.get('/account', {
        validateStatus: null,
      });
      if (status === 401) {
        return;
      }
      const orders = await member.openOrders();
      for (const {id} of orders.filter(each => isUnpaid(each.status))) {
        await member.http.post(`/orders/${id}/cancel`);
      }
      await member.http.delete('/account', {data: {password}});
    },
  };
}

export type Parent = Awaited<ReturnType<typeof signUpParent>>;

// Each step acts on the server, checks the answer against the model, and updates
// the model. It gives the name of what happened, or nothing if it did not apply.
import {DAY, HOUR, MINUTE} from '@douz/domain/rules/time';
import {expect} from 'vitest';
import {addMember, addPerson, addStaff} from '../support/callers';
import {ok} from '../support/client';
import {
  basketOf,
  placeOrder,
  registerOnSite,
  settle,
  tokenOf,
} from '../support/purchases';

export const PASSWORD = 'correct horse';
const MOVES = [10 * MINUTE, 30 * MINUTE, DAY, 72 * HOUR, 8 * DAY, 16 * DAY];

const pick = (list, choice) => list[choice % list.length];
const pickRecent = (list, choice) => pick(list.slice(-3), choice);

export async function addFamily({world, passwordHash}) {
  const member = await addMember(world, {passwordHash});
  return {...member, child: await addPerson(world, member)};
}

async function tryOrder({model}, member, request, personIds, previous?) {
  const {body} = await placeOrder(member, request);
  expect(body.code).toBe(model.orderRefusal(member, personIds, previous));
  if (!body.code) {
    model.add(member, body, personIds, previous);
  }
  return body.code ?? (previous ? 'renewed' : 'ordered');
}

export const steps = {
  order(run, choice) {
    const member = pick(run.families, choice);
    const people = pick(
      [[member.self], [member.child], [member.self, member.child]],
      Math.floor(choice / 2),
    );
    const method = choice < 500 ? 'card' : 'counter';
    return tryOrder(
      run,
      member,
      {...basketOf(member, run.plan, people), method},
      people.map(person => person.id),
    );
  },

  renew(run, choice) {
    const previous = pickRecent(
      run.model.subscriptions.filter(
        each => each.member && each.order.status === 'paid',
      ),
      choice,
    );
    return (
      previous &&
      tryOrder(
        run,
        previous.member,
        {renewSubscriptionIds: [previous.id], method: 'counter'},
        [previous.personId],
        previous,
      )
    );
  },

  async pay({world, model}, choice) {
    const order = pickRecent(
      model.orders.filter(each => each.status !== 'paid'),
      choice,
    );
    if (!order) {
      return undefined;
    }
    const {paymentCode} = order;
    const cashier = await addStaff(world, 'admin');
    const isPaid = paymentCode
      ? (await cashier.post('/staff/cash-payments', {paymentCode})).status ===
        200
      : await settle(world, order);
    expect(isPaid).toBe(model.isPayable(order));
    if (isPaid) {
      model.pay(order);
    }
    return isPaid ? 'paid' : 'paid too late';
  },

  async fail({model, families}, choice) {
    const [order] = model.unpaidOf(pick(families, choice));
    if (order) {
      order.status = (
        await ok(order.member.post(`/orders/${order.id}/cancel`))
      ).status;
      expect(order.status).toBe('failed');
    }
    return order && 'failed';
  },

  async sellOnSite({world, model, plan}) {
    const fullName = `Walk-in ${model.orders.length}`;
    const {body} = await registerOnSite(await addStaff(world, 'admin'), plan, {
      fullName,
    });
    expect(body.code).toBe(model.orderRefusal(undefined, [fullName]));
    if (!body.code) {
      model.pay(
        model.add(
          undefined,
          {subscriptionIds: [body.id], reference: body.reference},
          [fullName],
        ),
      );
    }
    return body.code ?? 'sold on site';
  },

  async link({model, families}, choice) {
    const member = pick(families, choice);
    const sold = pickRecent(
      model.subscriptions.filter(each => each.order.reference),
      choice,
    );
    if (!sold) {
      return undefined;
    }
    const {body} = await member.post('/registrations/link', {
      reference: sold.order.reference,
      birthDate: '2015-04-03',
    });
    expect(body.code).toBe(
      sold.member && sold.member !== member ? 'already_linked' : undefined,
    );
    if (!body.code) {
      Object.assign(sold, {member, personId: body.beneficiaryId});
    }
    return body.code ?? 'linked';
  },

  async scan({model, gate}, choice) {
    const {today} = model;
    const card = pick(
      model.current.filter(
        each =>
          each.member &&
          each.order.status === 'paid' &&
          each.startDate <= today,
      ),
      choice,
    );
    if (!card) {
      return undefined;
    }
    const {result, reason = result} = await gate.scan(
      await tokenOf(card.member, card.id),
    );
    const onClassDay = card.enteredOn === today ? 'already_entered' : 'granted';
    expect(reason).toBe(
      new Date(model.now).getUTCDay() === 0 ? 'outside_slot' : onClassDay,
    );
    card.enteredOn = today;
    return reason;
  },

  async leave(run, choice) {
    const member = pick(run.families, choice);
    const {status, body} = await member.delete('/account', {
      password: PASSWORD,
    });
    expect(status).toBe(run.model.unpaidOf(member).length > 0 ? 422 : 204);
    if (status === 204) {
      run.model.erase(member);
      run.families[run.families.indexOf(member)] = await addFamily(run);
    }
    return body.code ?? 'deleted';
  },

  wait({world, model}, choice) {
    model.now += pick(MOVES, choice);
    world.clock.freeze(model.now);
    return 'waited';
  },
};

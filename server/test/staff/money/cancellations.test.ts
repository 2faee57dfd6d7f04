import {expect, test} from 'vitest';
import {addGate, addMember, addStaff} from '../../support/callers';
import {booked} from '../../support/catalogue';
import {ok, refused} from '../../support/client';
import {mailsTo} from '../../support/inbox';
import {basketOf, buy, placeOrder, tokenOf} from '../../support/purchases';
import {startWorld} from '../../support/world';
import {addShop} from './sales';

const world = startWorld();

async function sold() {
  const shop = await addShop(world, 200);
  const sale = await shop.sellByCard();
  const creditNotes = async () =>
    (await ok(sale.member.get('/invoices'))).filter(
      ({kind}) => kind === 'credit_note',
    );
  const letters = async () =>
    (await mailsTo(world, sale.member.email)).filter(
      ({subject}) => subject === 'Subscription cancelled',
    );
  return {shop, sale, creditNotes, letters};
}

test('cancelling frees the seats, stops the card and issues a credit note', async () => {
  world.setTime('2027-03-01T17:00:00Z');
  const {shop, sale, creditNotes} = await sold();
  const token = await tokenOf(sale.member);

  const {creditNoteId} = await ok(shop.cancel(sale, 120.5));

  expect(await booked(world, shop.plan)).toBe(0);
  expect(
    await (await addGate(world, shop.plan.facilityId)).scan(token),
  ).toEqual({result: 'denied', reason: 'not_active'});
  expect(await creditNotes()).toMatchObject([
    {id: creditNoteId, amount: 120.5, tender: 'cmi'},
  ]);
});

test('the family is told, and gets the credit note', async () => {
  const {shop, sale, creditNotes, letters} = await sold();
  await ok(shop.cancel(sale, 120.5));

  const [{number}] = await creditNotes();
  const [letter, ...others] = await letters();
  expect(others).toEqual([]);
  expect(letter.text).toMatch(/120\.50\sMAD[^]*Swimming[^]*REG-/);
  expect(letter.attachments).toMatchObject([{filename: `${number}.pdf`}]);
  expect(letter.attachments[0].content.toString('ascii', 0, 4)).toBe('%PDF');
});

test('the log names the reference, and not the member', async () => {
  const {shop, sale} = await sold();
  await ok(shop.cancel(sale, 200));

  const {entries} = await shop.read('audit');
  expect(entries).toMatchObject([
    {
      action: 'subscription_cancelled',
      amount: 200,
      label: expect.stringMatching(/^REG-/),
    },
  ]);
  expect(JSON.stringify(entries)).not.toContain(sale.member.fullName);
});

test.each([
  ['2027-03-01', 30, 193.55],
  ['2027-03-21', 10, 64.52],
  ['2027-03-31', 0, 0],
  ['2027-04-10', 0, 0],
])(
  'on %s, %d unused days of March are worth %d MAD',
  async (today, daysLeft, unused) => {
    const {shop, sale} = await sold();
    world.setTime(`${today}T12:00:00Z`);

    expect(await shop.read(`subscriptions/${sale.id}/refund`)).toEqual({
      paid: 200,
      tender: 'cmi',
      daysLeft,
      unused,
    });
  },
);

test('a renewal that has not started is unused in full, and leaves the seat when cancelled', async () => {
  const {shop, sale} = await sold();
  world.setTime('2027-03-25T10:00:00Z');
  const [id] = (
    await buy(world, sale.member, {renewSubscriptionIds: [sale.id]})
  ).subscriptionIds;

  expect(await shop.read(`subscriptions/${id}/refund`)).toMatchObject({
    daysLeft: 30,
    unused: 200,
  });
  await ok(shop.cancel({id}, 200));
  expect(await booked(world, shop.plan)).toBe(1);
});

test('no refund means no credit note, and a letter that promises none', async () => {
  const {shop, sale, creditNotes, letters} = await sold();

  expect(await ok(shop.cancel(sale, 0))).toEqual({creditNoteId: null});
  expect(await creditNotes()).toEqual([]);
  expect(await letters()).toMatchObject([
    {text: expect.not.stringContaining('refund'), attachments: []},
  ]);
  expect(await booked(world, shop.plan)).toBe(0);
});

test('more than was paid is refused, and changes nothing', async () => {
  const {shop, sale} = await sold();

  expect(await shop.cancel(sale, 200.01)).toMatchObject(
    refused(422, 'refund_too_large', {field: 'refund'}),
  );
  expect(await booked(world, shop.plan)).toBe(1);
});

test('two managers at once make one credit note', async () => {
  const {shop, sale, creditNotes} = await sold();
  const answers = await Promise.all([
    shop.cancel(sale, 200),
    shop.cancel(sale, 200),
  ]);

  expect(answers.map(({status}) => status).sort()).toEqual([200, 422]);
  expect(await creditNotes()).toHaveLength(1);
});

test('an unpaid subscription cannot be refunded', async () => {
  const shop = await addShop(world, 200);
  const member = await addMember(world);
  const [id] = (await ok(placeOrder(member, basketOf(member, shop.plan))))
    .subscriptionIds;

  expect(await shop.cancel({id}, 0)).toMatchObject(
    refused(422, 'not_cancellable'),
  );
});

test("neither a cashier nor another facility's manager can cancel", async () => {
  const {shop, sale} = await sold();
  const cashier = await addStaff(world, 'cashier', shop.plan.facilityId);

  expect(
    await cashier.post(`/staff/subscriptions/${sale.id}/cancel`, {refund: 0}),
  ).toMatchObject(refused(403, 'forbidden'));
  expect(await (await addShop(world, 200)).cancel(sale, 0)).toMatchObject(
    refused(404, 'not_found'),
  );
});

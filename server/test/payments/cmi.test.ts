import {
  cmiNotice,
  openHostedPage,
  sendCallback,
} from '@douz/dev/processors/cmi-notices';
import {startStack} from '@douz/dev/server/stack';
import {describe, expect, onTestFinished, test} from 'vitest';
import {addMember, addPerson} from '../support/callers';
import {addPlan, addPromotion, booked} from '../support/catalogue';
import {ok} from '../support/client';
import {basketOf, placeOrder} from '../support/purchases';
import {startWorld} from '../support/world';

const world = startWorld();

async function startPaying(holder = {}) {
  const member = await addMember(world, holder);
  const plan = await addPlan(world);
  await addPromotion(world, plan);
  const people = [member.self, await addPerson(world, member)];
  const order = await ok(placeOrder(member, basketOf(member, plan, people)));
  return {
    member,
    plan,
    order,
    request: await openHostedPage(order.hostedPageUrl),
    reread: () => ok(member.get(`/orders/${order.id}`)),
  };
}

const comeBack = (url, fields) =>
  world.anyone.post(url, new URLSearchParams(fields));

describe('the hosted page', () => {
  test('posts the order to CMI, with a fresh oid each time', async () => {
    const {order, request} = await startPaying({
      fullName: 'Aïcha <b>"Benaïssa"',
    });
    expect(request).toMatchObject({
      amount: '270.00',
      currency: '504',
      TranType: 'PreAuth',
      BillToName: 'Aicha bBenaissa',
      lang: 'en',
      sessiontimeout: '1740',
    });
    expect(request).not.toHaveProperty('tel');
    expect((await openHostedPage(order.hostedPageUrl)).oid).not.toBe(
      request.oid,
    );
  });

  test('bills an Arabic name as Client', async () => {
    const {request} = await startPaying({fullName: 'أمينة العلوي'});
    expect(request.BillToName).toBe('Client');
  });

  test('has no form once the order is over', async () => {
    const {order} = await startPaying();
    world.setTime('2027-03-01T10:30:00Z');
    const page = await ok(world.anyone.get(order.hostedPageUrl));
    expect(page).toContain('This order can no longer be paid');
    expect(page).not.toContain('<form');
  });
});

describe('the callback', () => {
  test.each(['270.00', '270', '270.0', '270,00'])(
    'pays the order for %s',
    async amount => {
      const {request, reread} = await startPaying();
      const notice = cmiNotice(request, 'approve', {amount, rnd: 'not-ours'});
      expect(await sendCallback(notice)).toBe('ACTION=POSTAUTH');
      expect(await reread()).toMatchObject({
        status: 'paid',
        processorRef: notice.TransId,
      });
    },
  );

  test('sent five times at once makes one invoice and one receipt, and stores no card number', async () => {
    const {member, request} = await startPaying();
    const notice = cmiNotice(request, 'approve');
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => sendCallback(notice)),
    );
    expect(new Set(answers)).toEqual(new Set(['ACTION=POSTAUTH']));
    expect(await ok(member.get('/invoices'))).toMatchObject([
      {kind: 'receipt', amount: 270},
      {kind: 'invoice', amount: 270},
    ]);
    const stored = await world.query(
      'select * from payments join invoices using (order_id)',
    );
    expect(JSON.stringify(stored)).not.toContain(notice.MaskedPan);
  });

  test('declined leaves the order payable, and never undoes a success', async () => {
    const {request, reread} = await startPaying();
    const declined = cmiNotice(request, 'decline');
    expect(await sendCallback(declined)).toBe('APPROVED');
    expect((await reread()).status).toBe('pending');
    await sendCallback(cmiNotice(request, 'approve'));
    await sendCallback(declined);
    await comeBack(request.failUrl, declined);
    await world.anyone.get(request.shopurl);
    expect((await reread()).status).toBe('paid');
  });

  test.each([
    {amount: '269.99'},
    {oid: 'unknown'},
    {clientid: '1'},
    {currency: '978'},
    {okUrl: 'https://other.example'},
    {storetype: '3D'},
    {TransId: ''},
  ])('signed with %j pays nothing', async changes => {
    const {request, reread} = await startPaying();
    expect(await sendCallback(cmiNotice(request, 'approve', changes))).toBe(
      'FAILURE',
    );
    expect((await reread()).status).toBe('pending');
  });

  test('of a wrong amount is never taken for a repeat of the right one', async () => {
    const {request} = await startPaying();
    const answers = [];
    for (const amount of ['1.00', '270.00', '2.00']) {
      answers.push(
        await sendCallback(
          cmiNotice(request, 'approve', {amount, TransId: 'T1'}),
        ),
      );
    }
    expect(answers).toEqual(['FAILURE', 'ACTION=POSTAUTH', 'FAILURE']);
  });

  test("pays a page that was opened before the server's address changed", async () => {
    const {request} = await startPaying();
    const {databaseUrl, clock} = world;
    const moved = await startStack({
      databaseUrl,
      clock,
      env: {SCHEDULED_JOBS: 'false'},
    });
    onTestFinished(moved.stop);
    expect(
      await ok(
        world.anyone.post(
          `${moved.url}/pay/cmi/callback`,
          new URLSearchParams(cmiNotice(request, 'approve')),
        ),
      ),
    ).toBe('ACTION=POSTAUTH');
  });

  test('is not forged by renaming the fields of the signed request', async () => {
    const {request, reread} = await startPaying({fullName: 'Approved'});
    const {BillToName, ...rest} = request;
    expect(await sendCallback(request)).toBe('FAILURE');
    expect(await sendCallback({...rest, Response: BillToName})).toBe('FAILURE');
    expect(
      await sendCallback({
        ...cmiNotice(request, 'decline'),
        Response: 'Approved',
        ProcReturnCode: '00',
      }),
    ).toBe('FAILURE');
    expect((await reread()).status).toBe('pending');
  });

  test('after 30 minutes is not captured, and the payer is told', async () => {
    const {member, plan, request} = await startPaying();
    world.setTime('2027-03-01T10:30:00Z');
    expect(await sendCallback(cmiNotice(request, 'approve'))).toBe('APPROVED');
    expect(await ok(member.get('/orders'))).toMatchObject([
      {status: 'expired', refundDue: true},
    ]);
    expect(await booked(world, plan)).toBe(0);
  });

  test('for a second payment is recorded and not captured', async () => {
    const {member, request, reread} = await startPaying();
    await sendCallback(cmiNotice(request, 'approve'));
    expect(await sendCallback(cmiNotice(request, 'approve'))).toBe('APPROVED');
    expect(await reread()).toMatchObject({status: 'paid', refundDue: true});
    expect(await ok(member.get('/invoices'))).toHaveLength(2);
  });
});

describe("the payer's return", () => {
  test('never pays', async () => {
    const {request, reread} = await startPaying();
    const {headers} = await comeBack(
      request.okUrl,
      cmiNotice(request, 'approve'),
    );
    expect(headers.get('location')).toBe(
      `${world.url}/pay/done/ok?language=en`,
    );
    expect(await ok(world.anyone.get(headers.get('location')))).toContain(
      'Thank you',
    );
    expect((await reread()).status).toBe('pending');
  });

  test('fails the order only when CMI signed the failure', async () => {
    const {plan, request, reread} = await startPaying();
    const declined = cmiNotice(request, 'decline');
    await comeBack(request.failUrl, {...declined, HASH: 'forged'});
    expect((await reread()).status).toBe('pending');
    await comeBack(request.failUrl, declined);
    expect(await reread()).toMatchObject({
      status: 'failed',
      failureReason: 'declined',
    });
    expect(await booked(world, plan)).toBe(0);
  });

  test('by Cancel fails the order', async () => {
    const {request, reread} = await startPaying();
    await world.anyone.get(request.shopurl);
    expect(await reread()).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
    });
  });
});

import {randomUUID} from 'node:crypto';
import {personalDataSchema} from '@douz/domain/contracts/personal-data';
import {HOUR} from '@douz/domain/rules/time';
import {expect, test} from 'vitest';
import {picture, uploadOf} from '../beneficiaries/pictures';
import {addGate, addPerson, addStaff} from '../support/callers';
import {addPlan, booked} from '../support/catalogue';
import {ok, refused} from '../support/client';
import {jobsDone, mailsTo, retryJobs} from '../support/inbox';
import {basketOf, buy, placeOrder, tokenOf} from '../support/purchases';
import {tablesHolding} from '../support/tables';
import {startWorld} from '../support/world';
import {applicant, logIn, newEmail, signUp} from './holders';

const world = startWorld({LOG_LEVEL: 'error'});

const erase = holder => holder.delete('/account', {password: holder.password});

async function registerOnSite(plan, {fullName, birthDate}) {
  const cashier = await addStaff(world, 'cashier', plan.facilityId);
  const {reference} = await ok(
    cashier.post(
      '/staff/registrations',
      {planId: plan.id, slotIds: plan.slotIds, fullName, birthDate},
      {'idempotency-key': randomUUID()},
    ),
  );
  return {reference, birthDate};
}

test('the copy holds all that is kept about the family, and nothing of another', async () => {
  const plan = await addPlan(world);
  const gate = await addGate(world, plan.facilityId);
  const [holder, other] = [await signUp(world), await signUp(world)];
  const child = await addPerson(world, holder);
  const {photoUrl} = await ok(
    holder.put(
      `/beneficiaries/${child.id}/photo`,
      await uploadOf(picture().png()),
    ),
  );
  const order = await buy(world, holder, basketOf(holder, plan, [child]));
  await buy(world, other, basketOf(other, plan));
  world.setTime('2027-03-01T17:00:00Z');
  await gate.scan(await tokenOf(holder));

  const copy = await ok(holder.get('/account/export'));
  expect(personalDataSchema.parse(copy)).toMatchObject({
    account: {email: holder.email},
    beneficiaries: [
      {relation: 'self', photoBase64: null},
      {
        id: child.id,
        photoBase64: (await holder.get(photoUrl)).bytes.toString('base64'),
      },
    ],
    subscriptions: [{beneficiaryId: child.id}],
    orders: [{id: order.id}],
    invoices: [{orderId: order.id}, {orderId: order.id}],
    visits: [{result: 'granted'}],
  });
  expect(JSON.stringify(copy)).not.toContain('argon2');
});

test('deletion needs the password, and waits for an unpaid order to end', async () => {
  const holder = await signUp(world);
  await ok(
    placeOrder(holder, {
      ...basketOf(holder, await addPlan(world)),
      method: 'counter',
    }),
  );

  expect(await erase({...holder, password: 'a guess'})).toMatchObject(
    refused(403, 'wrong_password'),
  );
  expect(await erase(holder)).toMatchObject(refused(422, 'order_pending'));
  world.clock.advance(72 * HOUR);
  expect((await erase(holder)).status).toBe(204);
});

test('deletion signs out, frees the seats and voids fetched tokens; the e-mail can start afresh', async () => {
  world.setTime('2027-03-01T17:00:00Z');
  const plan = await addPlan(world);
  const gate = await addGate(world, plan.facilityId);
  const holder = await signUp(world);
  await buy(world, holder, basketOf(holder, plan));
  const token = await tokenOf(holder);

  await ok(erase(holder));

  expect((await holder.get('/account')).status).toBe(401);
  expect((await logIn(world, holder.email, holder.password)).status).toBe(401);
  expect(await booked(world, plan)).toBe(0);
  expect(await gate.scan(token)).toMatchObject({result: 'denied'});
  await jobsDone(world);
  const afresh = await signUp(world, {email: holder.email});
  expect(await ok(afresh.get('/account/export'))).toMatchObject({
    subscriptions: [],
    orders: [],
    invoices: [],
  });
});

test('a registration made on site goes back to unlinked, as the counter recorded it', async () => {
  const plan = await addPlan(world);
  const link = await registerOnSite(plan, {
    fullName: 'Omar Tazi',
    birthDate: '1958-04-12',
  });
  const holder = await signUp(world);
  const {beneficiaryId} = await ok(holder.post('/registrations/link', link));
  await ok(
    holder.patch(`/beneficiaries/${beneficiaryId}`, {fullName: 'Grandfather'}),
  );

  await ok(erase(holder));

  expect(await booked(world, plan)).toBe(1);
  const relative = await signUp(world);
  expect(await ok(relative.post('/registrations/link', link))).toMatchObject({
    beneficiaryName: 'Omar Tazi',
    status: 'active',
  });
});

test('afterwards the family is named only in invoices and in the counter’s own records', async () => {
  const plan = await addPlan(world);
  const holder = await signUp(world, {fullName: 'Zoubida Ouazzani'});
  const {fullName, email, phone, password} = holder;
  const nextEmail = newEmail();
  const swimmer = await addPerson(world, holder, {fullName: 'Ghali Berrada'});
  const baby = await addPerson(world, holder, {fullName: 'Kenza Sqalli'});
  await ok(
    holder.put(
      `/beneficiaries/${baby.id}/photo`,
      await uploadOf(picture().png()),
    ),
  );
  const link = await registerOnSite(plan, {
    fullName: 'Driss Lahlou',
    birthDate: '1950-01-01',
  });
  await ok(holder.post('/registrations/link', link));

  // With the mail server down, every message stays in the queue with its error.
  world.inbox.setDown(true);
  await buy(world, holder, basketOf(holder, plan, [holder.self, swimmer]));
  await logIn(world, phone, 'a guess');
  await ok(world.anyone.post('/auth/otp', {identifier: email}));
  await ok(world.anyone.post('/auth/otp', {identifier: phone}));
  await ok(world.anyone.post('/auth/signup', applicant({fullName, phone})));
  await ok(holder.post('/account/contact', {identifier: nextEmail, password}));
  await jobsDone(world);
  expect(await world.query('select from graphile_worker.jobs')).toHaveLength(4);

  await ok(erase(holder));

  for (const gone of [
    email,
    nextEmail,
    phone.slice(4),
    baby.fullName,
    baby.id,
  ]) {
    expect(await tablesHolding(world, gone)).toEqual([]);
  }
  expect(await tablesHolding(world, fullName)).toEqual(['invoices']);
  expect(await tablesHolding(world, swimmer.fullName)).toEqual(['invoices']);
  expect(await tablesHolding(world, 'Driss Lahlou')).toEqual([
    'beneficiaries',
    'invoices',
  ]);

  await jobsDone(world);
  world.inbox.setDown(false);
  await retryJobs(world);
  expect(await world.query('select from graphile_worker.jobs')).toEqual([]);
  expect(await mailsTo(world, email)).toMatchObject([
    {subject: 'Your Douz code'},
  ]);
});

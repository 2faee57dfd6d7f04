import {expect, test} from 'vitest';
import {picture, uploadOf} from '../../beneficiaries/pictures';
import {addMember} from '../../support/callers';
import {ok, refused} from '../../support/client';
import {addSubscriber, auditOf, link, openFacility} from '../../support/desk';
import {registerOnSite} from '../../support/purchases';
import {startWorld} from '../../support/world';

const world = startWorld();

async function linkedMember() {
  const facility = await openFacility(world);
  const sale = await ok(registerOnSite(facility.cashier, facility.plan));
  const mother = await addMember(world);
  const {beneficiaryId} = await link(mother, sale);
  return {...facility, sale, mother, path: `/staff/members/${beneficiaryId}`};
}

test("a correction reaches the family's record and the counter's, and is logged without a name", async () => {
  const {cashier, manager, mother, sale, path} = await linkedMember();
  const identity = {fullName: 'Selma Drissi', birthDate: '2015-03-04'};
  await ok(cashier.patch(path, {...identity, phone: '06 55 44 33 22'}));
  await ok(cashier.patch(path, identity));

  expect(await ok(cashier.get(path))).toMatchObject({
    ...identity,
    onSite: {...identity, phone: '+212655443322'},
  });
  expect(await ok(mother.get('/beneficiaries'))).toMatchObject([
    {relation: 'self'},
    identity,
  ]);
  const {members} = await ok(
    cashier.post('/staff/members/search', {text: 'selma'}),
  );
  expect(members).toHaveLength(1);

  const log = await auditOf(manager, 'members');
  expect(log.map(({action, label}) => [action, label])).toEqual([
    ['member_name_corrected', sale.reference],
    ['member_birth_date_corrected', sale.reference],
    ['member_phone_corrected', sale.reference],
  ]);
  expect(
    JSON.stringify(await world.query('select * from audit_entries')),
  ).not.toMatch(/lma|drissi|655443322/i);
});

test('a corrected birth date is the one that links the registration', async () => {
  const {cashier, plan} = await openFacility(world);
  const sale = await ok(registerOnSite(cashier, plan));
  await ok(
    cashier.patch(`/staff/members/${sale.beneficiaryId}`, {
      birthDate: '2015-03-04',
    }),
  );
  expect(await link(await addMember(world), sale, '2015-03-04')).toMatchObject({
    id: sale.id,
  });
});

test("a holder's account follows, but not the holder's phone", async () => {
  const {cashier, plan} = await openFacility(world);
  const member = await addSubscriber(world, plan);
  const path = `/staff/members/${member.self.id}`;
  await ok(cashier.patch(path, {fullName: 'Amina El Alaoui'}));
  expect((await ok(member.get('/account'))).fullName).toBe('Amina El Alaoui');
  expect(await cashier.patch(path, {phone: '0655443322'})).toMatchObject(
    refused(400, 'invalid_input', {field: 'phone'}),
  );
});

test('a birth date cannot leave the rate that was paid, and a refusal changes nothing', async () => {
  const {cashier, manager, path} = await linkedMember();
  const before = await ok(cashier.get(path));
  expect(
    await cashier.patch(path, {
      fullName: 'Nadia Tazi',
      birthDate: '1990-01-01',
    }),
  ).toMatchObject(
    refused(422, 'birth_date_outside_band', {field: 'birthDate'}),
  );
  expect(await ok(cashier.get(path))).toEqual(before);
  expect(await auditOf(manager, 'members')).toEqual([]);
});

test('a photo is set on both records, shown to the guard, and removed from both', async () => {
  const {cashier, guard, manager, mother, sale, path} = await linkedMember();
  const counterPhoto = `/staff/members/${sale.beneficiaryId}/photo`;
  expect(await cashier.put(`${path}/photo`, {base64: 'AAAA'})).toMatchObject(
    refused(422, 'unreadable_photo'),
  );
  await ok(cashier.put(`${path}/photo`, await uploadOf(picture().png())));

  const {photoUrl} = await ok(cashier.get(path));
  const [, daughter] = await ok(mother.get('/beneficiaries'));
  for (const answer of [
    await guard.get(photoUrl),
    await guard.get(counterPhoto),
    await mother.get(daughter.photoUrl),
  ]) {
    expect(answer.headers.get('content-type')).toBe('image/jpeg');
  }

  await ok(cashier.delete(`${path}/photo`));
  expect((await ok(cashier.get(path))).photoUrl).toBeNull();
  expect((await guard.get(counterPhoto)).status).toBe(404);
  expect(await auditOf(manager, 'members')).toMatchObject([
    {action: 'member_photo_set'},
    {action: 'member_photo_removed'},
  ]);
});

test("another facility's staff can neither see the photo nor correct anything", async () => {
  const {cashier, path} = await linkedMember();
  const upload = await uploadOf(picture().jpeg());
  await ok(cashier.put(`${path}/photo`, upload));
  const {manager} = await openFacility(world);
  for (const answer of [
    await manager.get(`${path}/photo`),
    await manager.put(`${path}/photo`, upload),
    await manager.delete(`${path}/photo`),
    await manager.patch(path, {fullName: 'Nadia Tazi'}),
  ]) {
    expect(answer).toMatchObject(refused(404, 'not_found'));
  }
});

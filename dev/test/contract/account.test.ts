import {accountSchema} from '@douz/domain/contracts/account';
import {beneficiarySchema} from '@douz/domain/contracts/beneficiaries';
import {personalDataSchema} from '@douz/domain/contracts/personal-data';
import {expect, test} from 'vitest';
import {awaitCode} from '../../src/backstage/codes';
import {read, refusal} from '../support/answers';
import {onEachBackend} from '../support/backends';
import {newFamily} from '../support/families';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

onEachBackend(backend => {
  test('the holder and their own beneficiary change together', async () => {
    const {http, family, self} = await newFamily(backend);
    const change = {fullName: 'أمينة التازي', theme: 'dark', language: 'ar'};

    expect(
      await read(accountSchema, http.patch('/account', change)),
    ).toMatchObject(change);
    expect(await family()).toContainEqual({...self, fullName: change.fullName});
  });

  test('a phone is confirmed by the password and a code', async () => {
    const {http, details} = await newFamily(backend);
    const ask = password =>
      http.post('/account/contact', {identifier: details.phone, password});
    expect(await refusal(ask('another'))).toMatchObject({
      status: 403,
      code: 'wrong_password',
    });

    const answer = await awaitCode(backend, details.phone, () =>
      ask(details.password),
    );
    const {data} = await http.post('/account/contact/verify', answer);
    expect(data.phoneConfirmed).toBe(true);
  });

  test('a new password replaces the old one', async () => {
    const {http, details} = await newFamily(backend);
    const check = password => http.post('/account/password/check', {password});
    await http.post('/account/password', {
      currentPassword: details.password,
      password: 'a brand new secret',
    });

    expect((await check('a brand new secret')).status).toBe(204);
    expect(await refusal(check(details.password))).toMatchObject({status: 403});
  });

  test('a relative can be removed, and the holder cannot', async () => {
    const {http, family, self, child} = await newFamily(backend);
    await http.delete(`/beneficiaries/${child.id}`);

    expect(
      await refusal(http.delete(`/beneficiaries/${self.id}`)),
    ).toMatchObject({code: 'holder_is_fixed'});
    expect(await family()).toEqual([self]);
  });

  test('a subscribed child stays, and stays a child', async () => {
    const {http, child, subscribe} = await newFamily(backend);
    const path = `/beneficiaries/${child.id}`;
    await subscribe();

    expect(await refusal(http.delete(path))).toMatchObject({
      code: 'beneficiary_subscribed',
    });
    expect(
      await refusal(http.patch(path, {birthDate: '1990-01-01'})),
    ).toMatchObject({code: 'birth_date_outside_band'});
    expect((await http.patch(path, {birthDate: '2015-01-01'})).data).toEqual({
      ...child,
      birthDate: '2015-01-01',
    });
  });

  test('a photo is served to its holder alone', async () => {
    const {http, child} = await newFamily(backend);
    const stranger = await newFamily(backend);
    const path = `/beneficiaries/${child.id}/photo`;
    const {photoUrl} = await read(
      beneficiarySchema,
      http.put(path, {base64: ONE_PIXEL}),
    );

    expect((await http.get(photoUrl)).headers['content-type']).toBe(
      'image/jpeg',
    );
    expect(await refusal(stranger.http.get(photoUrl))).toMatchObject({
      status: 404,
    });
    expect((await http.delete(path)).data.photoUrl).toBeNull();
  });

  test('the copy of the data holds the family’s records', async () => {
    const {http, subscribe} = await newFamily(backend);
    const id = await subscribe();
    const copy = await read(personalDataSchema, http.get('/account/export'));

    expect(copy).toMatchObject({
      subscriptions: [{id}],
      orders: [{status: 'paid'}],
      visits: [],
    });
    expect([copy.beneficiaries.length, copy.invoices.length]).toEqual([2, 2]);
  });

  test('deletion waits for a pending order, then ends sign-in', async () => {
    const {http, details, basket, order} = await newFamily(backend);
    const {email: identifier, password} = details;
    const erase = () => http.delete('/account', {data: {password}});
    const {id} = await order(basket, 'counter');
    expect(await refusal(erase())).toMatchObject({
      status: 422,
      code: 'order_pending',
    });

    await http.post(`/orders/${id}/cancel`);
    expect((await erase()).status).toBe(204);
    expect(await refusal(http.get('/account'))).toMatchObject({status: 401});
    expect(
      await refusal(backend.http.post('/auth/login', {identifier, password})),
    ).toMatchObject({status: 401});
  });
});

import {randomUUID} from 'node:crypto';
import type {PassBatch} from '@douz/domain/contracts/access';
import {send} from '../../calls';
import {gateKeyOf, idOf} from '../../numbering';
import {atFacility, calledBy, type Examples, type Scene} from '../example';
import {insertRow} from '../rows';

/** The holder, who has not come yet today. */
async function arrival({pool, family: {subscriptionId}, today}: Scene) {
  await pool.query(
    'delete from visits where subscription_id = $1 and day = $2',
    [subscriptionId, today],
  );
  return {scanId: randomUUID(), subscriptionId};
}

async function shownCard(scene: Scene) {
  const {scanId, subscriptionId} = await arrival(scene);
  const answer = await send(scene.url, {
    path: '/access-tokens?count=1',
    token: scene.family.token,
  });
  const {passes}: PassBatch = JSON.parse(String(answer));
  const pass = passes.find(each => each.subscriptionId === subscriptionId);
  return {scanId, token: pass?.token};
}

export const gateExamples: Examples = {
  'POST /gate/scans': async scene => ({
    token: gateKeyOf(scene.facility),
    body: await shownCard(scene),
    expects: 'granted',
  }),
  'POST /gate/vguang/{key}': async scene => ({
    params: {key: gateKeyOf(scene.facility)},
    headers: {'content-type': 'text/html'},
    body: `vgdecoderesult=${(await shownCard(scene)).token}&&devicenumber=1&&otherparams=`,
    expects: 'code=0000',
  }),
  ...calledBy('guard', {
    'POST /staff/gate/scans': async scene => ({
      body: {facilityId: scene.facilityId, ...(await shownCard(scene))},
      expects: 'granted',
    }),
    'POST /staff/gate/entries': async scene => ({
      body: {facilityId: scene.facilityId, ...(await arrival(scene))},
      expects: 'granted',
    }),
    'POST /staff/gate/lookup': ({facilityId, family}) => ({
      body: {facilityId, text: family.phone},
      expects: family.subscriptionId,
    }),
    'GET /staff/gate/roster': atFacility,
    'GET /staff/gate/roster/{id}': ({facility, facilityId}) => ({
      params: {id: idOf('slot', facility * 100 + 24)},
      query: {facilityId},
      expects: 'fullName',
    }),
  }),
  ...calledBy('manager', {
    'GET /staff/gates': atFacility,
    'POST /staff/gates': ({facilityId}) => ({
      body: {facilityId, name: 'Entrée nord'},
    }),
    'POST /staff/gates/{id}/revoke': async scene => {
      const id = await insertRow(scene, 'gates', {
        facility_id: scene.facilityId,
        name: 'Entrée sud',
        fingerprint: randomUUID(),
        created_at: scene.today,
      });
      return {params: {id}};
    },
  }),
};

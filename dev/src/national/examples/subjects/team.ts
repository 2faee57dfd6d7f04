import {HOUR} from '@douz/domain/rules/time';
import {drawSecret} from '@douz/server/secrets/bearer-secrets';
import {PASSWORD as password} from '../../numbering';
import {
  atFacility,
  bare,
  calledBy,
  type Examples,
  type Scene,
} from '../example';
import {hire, newEmail} from '../people';

async function mailedLink(scene: Scene) {
  const {id} = await hire(scene, 'cashier');
  const secret = drawSecret('invite');
  await scene.pool.query(
    'insert into staff_password_links values ($1, fingerprint_of($2), $3)',
    [id, secret, new Date(scene.clock.now() + HOUR)],
  );
  return {secret};
}

async function colleague(scene: Scene) {
  const {id} = await hire(scene, 'cashier');
  return {params: {id}};
}

const newGuard = ({facilityId}: Scene) => ({
  body: {
    fullName: 'Rachid Sebti',
    email: newEmail(),
    role: 'guard',
    facilityId,
    language: 'ar',
  },
});

export const teamExamples: Examples = {
  'POST /staff/login': async scene => ({
    body: {email: (await hire(scene, 'cashier')).email, password},
  }),
  'POST /staff/password/forgotten': async scene => ({
    body: {email: (await hire(scene, 'cashier')).email},
  }),
  'POST /staff/password/link': async scene => ({body: await mailedLink(scene)}),
  'POST /staff/password': async scene => ({
    body: {...(await mailedLink(scene)), password},
  }),
  ...calledBy('cashier', {
    'GET /staff/me': bare,
    'GET /staff/workplaces': bare,
    'PATCH /staff/me': () => ({body: {language: 'ar'}}),
    'POST /staff/me/password': async scene => ({
      token: (await hire(scene, 'cashier')).token,
      body: {currentPassword: password, password: 'another password'},
    }),
    'DELETE /staff/session': async scene => ({
      token: (await hire(scene, 'cashier')).token,
    }),
  }),
  ...calledBy('manager', {
    'GET /staff/team': bare,
    'POST /staff/team': newGuard,
    'PUT /staff/team/{id}': async scene => ({
      ...(await colleague(scene)),
      ...newGuard(scene),
    }),
    'POST /staff/team/{id}/reset': colleague,
    'POST /staff/team/{id}/disable': colleague,
    'POST /staff/team/{id}/enable': async scene => {
      const {id} = await hire(scene, 'cashier');
      await scene.pool.query(
        'update staff set disabled_at = created_at where id = $1',
        [id],
      );
      return {params: {id}};
    },
    'GET /staff/audit': atFacility,
  }),
};

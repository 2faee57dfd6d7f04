import {randomUUID} from 'node:crypto';
import {CODE_LIFETIME, CODE_TRIES} from '@douz/domain/rules/sign-in';
import {keyedHash} from '@douz/server/secrets/keyed-hash';
import {idOf, PASSWORD as password} from '../../numbering';
import {bare, calledBy, type Examples, type Scene} from '../example';
import {addHolder, newEmail} from '../people';
import {insertRow} from '../rows';

const holder = {
  fullName: 'Amina Alaoui',
  birthDate: '1988-04-12',
  language: 'fr',
};

/** The right answer to a code that has just been sent. */
async function sentCode(scene: Scene, contact: string, accountId?: string) {
  const [challengeId, code] = [randomUUID(), '314159'];
  await insertRow(scene, 'challenges', {
    id: challengeId,
    purpose: accountId ? 'contact' : 'sign_in',
    account_id: accountId,
    contact,
    language: 'fr',
    code_hash: keyedHash(scene.settings.hashSecret, challengeId, code),
    tries_left: CODE_TRIES,
    expires_at: new Date(scene.clock.now() + CODE_LIFETIME),
  });
  return {challengeId, code};
}

export const accountExamples: Examples = {
  'POST /auth/signup': () => ({
    body: {...holder, email: newEmail(), phone: '0700000002', password},
  }),
  'POST /auth/otp': ({family}) => ({body: {identifier: family.email}}),
  'POST /auth/otp/resend': async scene => {
    const {challengeId} = await sentCode(scene, scene.family.email);
    return {body: {challengeId}};
  },
  'POST /auth/otp/verify': async scene => ({
    body: await sentCode(scene, scene.family.email),
  }),
  'POST /auth/login': ({family}) => ({
    body: {identifier: family.email, password},
  }),
  'POST /auth/password-reset': async scene => {
    const {email} = await addHolder(scene);
    return {body: {...(await sentCode(scene, email)), password}};
  },
  ...calledBy('member', {
    'DELETE /session': async scene => ({token: (await addHolder(scene)).token}),
    'GET /account': bare,
    'GET /account/export': bare,
    'PATCH /account': ({family}) => ({
      body: {...holder, phone: family.phone, theme: 'dark'},
    }),
    'DELETE /account': async scene => ({
      token: (await addHolder(scene)).token,
      body: {password},
    }),
    'POST /account/contact': () => ({body: {identifier: newEmail(), password}}),
    'POST /account/contact/verify': async scene => {
      const {phone, number} = scene.family;
      return {body: await sentCode(scene, phone, idOf('account', number))};
    },
    'POST /account/password': async scene => ({
      token: (await addHolder(scene)).token,
      body: {currentPassword: password, password: 'another password'},
    }),
    'POST /account/password/check': () => ({body: {password}}),
  }),
};
